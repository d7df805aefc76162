package httpapi

import "context"

func (h *handlers) GetModerationCounts(ctx context.Context, _ GetModerationCountsRequestObject) (GetModerationCountsResponseObject, error) {
	counts, err := h.Moderation.GetModerationCounts(ctx)
	return GetModerationCounts200JSONResponse(counts), err
}

func (h *handlers) ListPendingClubs(ctx context.Context, request ListPendingClubsRequestObject) (ListPendingClubsResponseObject, error) {
	page, err := h.Moderation.ListPendingClubs(ctx, getActor(ctx), request.Params.Cursor)
	return ListPendingClubs200JSONResponse(page), err
}

func (h *handlers) ApproveClub(ctx context.Context, request ApproveClubRequestObject) (ApproveClubResponseObject, error) {
	return ApproveClub204Response{}, h.Moderation.ApproveClub(ctx, getActor(ctx), request.ID)
}

func (h *handlers) RejectClub(ctx context.Context, request RejectClubRequestObject) (RejectClubResponseObject, error) {
	return RejectClub204Response{}, h.Moderation.RejectClub(ctx, getActor(ctx), request.ID, request.Body.Reason)
}

func (h *handlers) CloseClub(ctx context.Context, request CloseClubRequestObject) (CloseClubResponseObject, error) {
	return CloseClub204Response{}, h.Moderation.CloseClub(ctx, getActor(ctx), request.ID)
}

func (h *handlers) ReopenClub(ctx context.Context, request ReopenClubRequestObject) (ReopenClubResponseObject, error) {
	return ReopenClub204Response{}, h.Moderation.ReopenClub(ctx, getActor(ctx), request.ID)
}

func (h *handlers) ListSuspendedUsers(ctx context.Context, request ListSuspendedUsersRequestObject) (ListSuspendedUsersResponseObject, error) {
	page, err := h.Moderation.ListSuspendedUsers(ctx, request.Params.Cursor)
	return ListSuspendedUsers200JSONResponse(page), err
}

func (h *handlers) SuspendUser(ctx context.Context, request SuspendUserRequestObject) (SuspendUserResponseObject, error) {
	return SuspendUser204Response{}, h.Moderation.SuspendUser(ctx, getActor(ctx), request.ID, request.Body.Reason)
}

func (h *handlers) ReinstateUser(ctx context.Context, request ReinstateUserRequestObject) (ReinstateUserResponseObject, error) {
	return ReinstateUser204Response{}, h.Moderation.ReinstateUser(ctx, getActor(ctx), request.ID)
}
