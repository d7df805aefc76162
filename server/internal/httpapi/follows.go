package httpapi

import "context"

func (h *handlers) ListFollows(ctx context.Context, request ListFollowsRequestObject) (ListFollowsResponseObject, error) {
	page, err := h.ClubLists.ListFollows(ctx, getActor(ctx), request.Params.Cursor)
	return ListFollows200JSONResponse(page), err
}

func (h *handlers) AddFollow(ctx context.Context, request AddFollowRequestObject) (AddFollowResponseObject, error) {
	result, err := h.ClubLists.AddFollow(ctx, getActor(ctx), request.Body.ClubID)
	return AddFollow200JSONResponse{PointsAwardedJSONResponse(result)}, err
}

func (h *handlers) RemoveFollow(ctx context.Context, request RemoveFollowRequestObject) (RemoveFollowResponseObject, error) {
	return RemoveFollow204Response{}, h.ClubLists.RemoveFollow(ctx, getActor(ctx), request.ClubID)
}
