package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

// Client calls the server as one user, or as a guest if Token is empty.
type Client struct {
	UserID uuid.UUID
	Token  string

	baseURL string
	t       testing.TB
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response {
	c.t.Helper()
	return c.SendJSON(http.MethodGet, path, nil)
}

// Post sends body as JSON.
func (c *Client) Post(path string, body any) *Response {
	c.t.Helper()
	return c.SendJSON(http.MethodPost, path, body)
}

// Put sends body as JSON.
func (c *Client) Put(path string, body any) *Response {
	c.t.Helper()
	return c.SendJSON(http.MethodPut, path, body)
}

// Patch sends body as JSON.
func (c *Client) Patch(path string, body any) *Response {
	c.t.Helper()
	return c.SendJSON(http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response {
	c.t.Helper()
	return c.SendJSON(http.MethodDelete, path, nil)
}

// SendJSON sends body as JSON, or no body if it is nil.
func (c *Client) SendJSON(method, path string, body any) *Response {
	c.t.Helper()
	if body == nil {
		return c.Send(method, path, http.Header{}, nil)
	}
	content, err := json.Marshal(body)
	require.NoError(c.t, err)
	return c.Send(method, path, http.Header{"Content-Type": {"application/json"}}, content)
}

// Send sends content unchanged.
func (c *Client) Send(method, path string, header http.Header, content []byte) *Response {
	c.t.Helper()
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.baseURL+path, bytes.NewReader(content))
	require.NoError(c.t, err)
	request.Header = header.Clone()
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	httpResponse, err := http.DefaultClient.Do(request)
	require.NoError(c.t, err)
	defer func() { _ = httpResponse.Body.Close() }()
	body, err := io.ReadAll(httpResponse.Body)
	require.NoError(c.t, err)

	response := &Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: body, t: c.t}
	response.requireMatchesContract(request)
	return response
}
