package httpapi

import "context"

func (h *handlers) CreateClub(ctx context.Context, request CreateClubRequestObject) (CreateClubResponseObject, error) {
	clubID, err := h.Clubs.CreateClub(ctx, getActor(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	club, err := h.ClubDetail.GetClub(ctx, getActor(ctx), clubID)
	return CreateClub201JSONResponse(club), err
}

func (h *handlers) UpdateClub(ctx context.Context, request UpdateClubRequestObject) (UpdateClubResponseObject, error) {
	if err := h.Clubs.UpdateClub(ctx, getActor(ctx), request.ID, *request.Body); err != nil {
		return nil, err
	}
	club, err := h.ClubDetail.GetClub(ctx, getActor(ctx), request.ID)
	return UpdateClub200JSONResponse(club), err
}

func (h *handlers) ListDuplicateClubs(ctx context.Context, request ListDuplicateClubsRequestObject) (ListDuplicateClubsResponseObject, error) {
	duplicates, err := h.Clubs.ListDuplicateClubs(ctx, getActor(ctx), request.Params)
	return ListDuplicateClubs200JSONResponse(duplicates), err
}

func (h *handlers) ListSubmittedClubs(ctx context.Context, request ListSubmittedClubsRequestObject) (ListSubmittedClubsResponseObject, error) {
	page, err := h.Clubs.ListSubmittedClubs(ctx, getActor(ctx), request.Params.Cursor)
	return ListSubmittedClubs200JSONResponse(page), err
}
