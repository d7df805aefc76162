package httpapi

import "context"

func (h *handlers) CreateClaim(ctx context.Context, request CreateClaimRequestObject) (CreateClaimResponseObject, error) {
	claim, err := h.Claims.CreateClaim(ctx, getActor(ctx), *request.Body)
	return CreateClaim201JSONResponse(claim), err
}

func (h *handlers) ListOwnClaims(ctx context.Context, request ListOwnClaimsRequestObject) (ListOwnClaimsResponseObject, error) {
	page, err := h.Claims.ListOwnClaims(ctx, getActor(ctx), request.Params.Cursor)
	return ListOwnClaims200JSONResponse(page), err
}

func (h *handlers) ListManagedClubs(ctx context.Context, _ ListManagedClubsRequestObject) (ListManagedClubsResponseObject, error) {
	clubs, err := h.Claims.ListManagedClubs(ctx, getActor(ctx))
	return ListManagedClubs200JSONResponse(clubs), err
}

func (h *handlers) ListOpenClaims(ctx context.Context, request ListOpenClaimsRequestObject) (ListOpenClaimsResponseObject, error) {
	page, err := h.Claims.ListOpenClaims(ctx, getActor(ctx), request.Params.Cursor)
	return ListOpenClaims200JSONResponse(page), err
}

func (h *handlers) ApproveClaim(ctx context.Context, request ApproveClaimRequestObject) (ApproveClaimResponseObject, error) {
	return ApproveClaim204Response{}, h.Claims.ApproveClaim(ctx, getActor(ctx), request.ID)
}

func (h *handlers) RejectClaim(ctx context.Context, request RejectClaimRequestObject) (RejectClaimResponseObject, error) {
	return RejectClaim204Response{}, h.Claims.RejectClaim(ctx, getActor(ctx), request.ID, request.Body.Reason)
}

func (h *handlers) ListClubManagers(ctx context.Context, request ListClubManagersRequestObject) (ListClubManagersResponseObject, error) {
	managers, err := h.Claims.ListClubManagers(ctx, getActor(ctx), request.ID)
	return ListClubManagers200JSONResponse(managers), err
}

func (h *handlers) RemoveClubManager(ctx context.Context, request RemoveClubManagerRequestObject) (RemoveClubManagerResponseObject, error) {
	return RemoveClubManager204Response{}, h.Claims.RemoveClubManager(ctx, getActor(ctx), request.ID, request.UserID)
}
