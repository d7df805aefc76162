package httpapi

import "context"

func (h *handlers) GetActivity(ctx context.Context, _ GetActivityRequestObject) (GetActivityResponseObject, error) {
	activity, err := h.Activity.GetActivity(ctx, getActor(ctx))
	return GetActivity200JSONResponse(activity), err
}
