package httpapi

import "context"

func (h *handlers) ListFavourites(ctx context.Context, request ListFavouritesRequestObject) (ListFavouritesResponseObject, error) {
	page, err := h.ClubLists.ListFavourites(ctx, getActor(ctx), request.Params.Cursor)
	return ListFavourites200JSONResponse(page), err
}

func (h *handlers) AddFavourite(ctx context.Context, request AddFavouriteRequestObject) (AddFavouriteResponseObject, error) {
	return AddFavourite200JSONResponse{}, h.ClubLists.AddFavourite(ctx, getActor(ctx), request.Body.ClubID)
}

func (h *handlers) RemoveFavourite(ctx context.Context, request RemoveFavouriteRequestObject) (RemoveFavouriteResponseObject, error) {
	return RemoveFavourite204Response{}, h.ClubLists.RemoveFavourite(ctx, getActor(ctx), request.ClubID)
}
