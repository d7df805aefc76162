package apitest

import (
	"sync"

	"github.com/samber/lo"
)

// CountStatuses calls send requestCount times concurrently, and counts the responses by status.
func CountStatuses(requestCount int, send func(index int) *Response) map[int]int {
	statuses := make([]int, requestCount)
	var requests sync.WaitGroup
	for index := range requestCount {
		requests.Go(func() { statuses[index] = send(index).Status })
	}
	requests.Wait()
	return lo.CountValues(statuses)
}
