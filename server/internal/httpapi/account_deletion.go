package httpapi

import "context"

func (h *handlers) DeleteUser(ctx context.Context, _ DeleteUserRequestObject) (DeleteUserResponseObject, error) {
	return DeleteUser204Response{}, h.Accounts.DeleteUser(ctx, getActor(ctx))
}
