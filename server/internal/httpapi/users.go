package httpapi

import "context"

func (h *handlers) GetUser(ctx context.Context, _ GetUserRequestObject) (GetUserResponseObject, error) {
	user, err := h.Users.GetUser(ctx, getActor(ctx))
	return GetUser200JSONResponse{CurrentUserJSONResponse(user)}, err
}

func (h *handlers) UpdateUser(ctx context.Context, request UpdateUserRequestObject) (UpdateUserResponseObject, error) {
	user, err := h.Users.UpdateUser(ctx, getActor(ctx), *request.Body)
	return UpdateUser200JSONResponse{CurrentUserJSONResponse(user)}, err
}
