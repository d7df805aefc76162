package httpapi

import "context"

func (h *handlers) ListFollows(ctx context.Context, request ListFollowsRequestObject) (ListFollowsResponseObject, error) {
	page, err := h.Follows.ListFollows(ctx, getActor(ctx), request.Params.Cursor)
	return ListFollows200JSONResponse(page), err
}

func (h *handlers) AddFollow(ctx context.Context, request AddFollowRequestObject) (AddFollowResponseObject, error) {
	result, err := h.Follows.AddFollow(ctx, getActor(ctx), request.Body.ClubID)
	return AddFollow200JSONResponse{PointsAwardedJSONResponse(result)}, err
}

func (h *handlers) RemoveFollow(ctx context.Context, request RemoveFollowRequestObject) (RemoveFollowResponseObject, error) {
	return RemoveFollow204Response{}, h.Follows.RemoveFollow(ctx, getActor(ctx), request.ClubID)
}
