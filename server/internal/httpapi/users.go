package httpapi

import "context"

func (h *handlers) GetUser(ctx context.Context, _ GetUserRequestObject) (GetUserResponseObject, error) {
	user, err := h.Users.GetUser(ctx, getActor(ctx).UserID)
	return GetUser200JSONResponse{CurrentUserJSONResponse(user)}, err
}

func (h *handlers) UpdateUser(ctx context.Context, request UpdateUserRequestObject) (UpdateUserResponseObject, error) {
	user, err := h.Users.UpdateUser(ctx, getActor(ctx).UserID, *request.Body)
	return UpdateUser200JSONResponse{CurrentUserJSONResponse(user)}, err
}

func (h *handlers) GetActivity(ctx context.Context, _ GetActivityRequestObject) (GetActivityResponseObject, error) {
	activity, err := h.Activity.GetActivity(ctx, getActor(ctx).UserID)
	return GetActivity200JSONResponse(activity), err
}

func (h *handlers) ExportUserData(ctx context.Context, _ ExportUserDataRequestObject) (ExportUserDataResponseObject, error) {
	export, err := h.Accounts.ExportUserData(ctx, getActor(ctx).UserID)
	return ExportUserData200JSONResponse(export), err
}
