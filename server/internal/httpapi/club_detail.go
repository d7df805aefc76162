package httpapi

import "context"

func (h *handlers) GetClub(ctx context.Context, request GetClubRequestObject) (GetClubResponseObject, error) {
	club, err := h.ClubDetail.GetClub(ctx, getActor(ctx), request.ID)
	return GetClub200JSONResponse(club), err
}
