package httpapi

import "context"

func (h *handlers) GetPointRules(context.Context, GetPointRulesRequestObject) (GetPointRulesResponseObject, error) {
	return GetPointRules200JSONResponse(h.Points.GetPointRules()), nil
}

func (h *handlers) ListPointEntries(ctx context.Context, request ListPointEntriesRequestObject) (ListPointEntriesResponseObject, error) {
	page, err := h.Points.ListPointEntries(ctx, getActor(ctx), request.Params.Cursor)
	return ListPointEntries200JSONResponse(page), err
}

func (h *handlers) RecommendClub(ctx context.Context, request RecommendClubRequestObject) (RecommendClubResponseObject, error) {
	result, err := h.Points.RecommendClub(ctx, getActor(ctx), request.ID)
	return RecommendClub200JSONResponse{PointsAwardedJSONResponse(result)}, err
}
