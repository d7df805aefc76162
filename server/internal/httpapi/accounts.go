package httpapi

import "context"

func (h *handlers) DeleteUser(ctx context.Context, _ DeleteUserRequestObject) (DeleteUserResponseObject, error) {
	return DeleteUser204Response{}, h.Accounts.DeleteUser(ctx, getActor(ctx))
}

func (h *handlers) ExportUserData(ctx context.Context, _ ExportUserDataRequestObject) (ExportUserDataResponseObject, error) {
	export, err := h.Accounts.ExportUserData(ctx, getActor(ctx))
	return ExportUserData200JSONResponse(export), err
}
