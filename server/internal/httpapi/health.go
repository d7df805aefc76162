package httpapi

import (
	"context"

	"nightpin.app/server/internal/apperror"
)

func (h *handlers) GetHealth(context.Context, GetHealthRequestObject) (GetHealthResponseObject, error) {
	return GetHealth204Response{}, nil
}

// GetReadiness ignores Redis, SMTP and the media store, because browsing works without them.
func (h *handlers) GetReadiness(ctx context.Context, _ GetReadinessRequestObject) (GetReadinessResponseObject, error) {
	if err := h.store.Pool.Ping(ctx); err != nil {
		return nil, apperror.NewUnavailable("The database isn’t answering.", err)
	}
	return GetReadiness204Response{}, nil
}
