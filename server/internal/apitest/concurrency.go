package apitest

import (
	"sync"

	"github.com/samber/lo"
)

// RunConcurrently calls run with each index below callCount at once. Unlike lo/parallel, it also returns
// when a failed requirement ends one of its goroutines.
func RunConcurrently(callCount int, run func(index int)) {
	var group sync.WaitGroup
	for index := range callCount {
		group.Go(func() { run(index) })
	}
	group.Wait()
}

// CountStatuses calls send requestCount times concurrently, and counts the responses by status.
func CountStatuses(requestCount int, send func(index int) *Response) map[int]int {
	statuses := make([]int, requestCount)
	RunConcurrently(requestCount, func(index int) { statuses[index] = send(index).Status })
	return lo.CountValues(statuses)
}
