package httpapi

import "context"

func (h *handlers) ListClubRatings(ctx context.Context, request ListClubRatingsRequestObject) (ListClubRatingsResponseObject, error) {
	page, err := h.Ratings.ListClubRatings(ctx, getActor(ctx), request.ID, request.Params.Cursor)
	return ListClubRatings200JSONResponse(page), err
}

func (h *handlers) ListOwnRatings(ctx context.Context, request ListOwnRatingsRequestObject) (ListOwnRatingsResponseObject, error) {
	page, err := h.Ratings.ListOwnRatings(ctx, getActor(ctx), request.Params.Cursor)
	return ListOwnRatings200JSONResponse(page), err
}

func (h *handlers) SaveRating(ctx context.Context, request SaveRatingRequestObject) (SaveRatingResponseObject, error) {
	rating, err := h.Ratings.SaveRating(ctx, getActor(ctx), request.ID, *request.Body)
	return SaveRating200JSONResponse(rating), err
}

func (h *handlers) DeleteRating(ctx context.Context, request DeleteRatingRequestObject) (DeleteRatingResponseObject, error) {
	return DeleteRating204Response{}, h.Ratings.DeleteRating(ctx, getActor(ctx), request.ID)
}
