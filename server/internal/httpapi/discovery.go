package httpapi

import (
	"context"

	"github.com/samber/lo"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/discovery"
)

func (h *handlers) ListNearbyClubs(ctx context.Context, request ListNearbyClubsRequestObject) (ListNearbyClubsResponseObject, error) {
	list, err := h.Discovery.ListNearbyClubs(ctx, getActor(ctx), newAreaQuery(request.Params))
	return ListNearbyClubs200JSONResponse(list), err
}

func (h *handlers) ListClubPins(ctx context.Context, request ListClubPinsRequestObject) (ListClubPinsResponseObject, error) {
	list, err := h.Discovery.ListPins(ctx, getActor(ctx), newAreaQuery(api.ListNearbyClubsParams(request.Params)))
	return ListClubPins200JSONResponse(list), err
}

func (h *handlers) SearchClubs(ctx context.Context, request SearchClubsRequestObject) (SearchClubsResponseObject, error) {
	params := request.Params
	query := discovery.NameQuery{Text: params.Q, RadiusKm: params.Radius, Filters: newClubFilters(api.ListNearbyClubsParams{
		Genres: params.Genres, DressCodes: params.DressCodes, MinRating: params.MinRating, OpenTonight: params.OpenTonight,
		OpenNow: params.OpenNow, HasPromotion: params.HasPromotion, FavouritesOnly: params.FavouritesOnly,
	})}
	if params.Lat != nil && params.Lng != nil {
		query.Centre = &api.Coordinates{Lat: *params.Lat, Lng: *params.Lng}
	}
	list, err := h.Discovery.SearchClubs(ctx, getActor(ctx), query)
	return SearchClubs200JSONResponse(list), err
}

func (h *handlers) ListRecommendedClubs(ctx context.Context, request ListRecommendedClubsRequestObject) (ListRecommendedClubsResponseObject, error) {
	list, err := h.Discovery.ListRecommendedClubs(ctx, getActor(ctx), discovery.RecommendationQuery{
		Centre:  api.Coordinates{Lat: request.Params.Lat, Lng: request.Params.Lng},
		Filters: discovery.Filters{OpenTonight: lo.FromPtr(request.Params.OpenTonight)},
		NewToMe: lo.FromPtr(request.Params.NewToMe),
	})
	return ListRecommendedClubs200JSONResponse(list), err
}

func newAreaQuery(params api.ListNearbyClubsParams) discovery.AreaQuery {
	return discovery.AreaQuery{
		Centre:   api.Coordinates{Lat: params.Lat, Lng: params.Lng},
		RadiusKm: lo.FromPtr(params.Radius),
		Filters:  newClubFilters(params),
	}
}

func newClubFilters(params api.ListNearbyClubsParams) discovery.Filters {
	return discovery.Filters{
		Genres:         lo.FromPtr(params.Genres),
		DressCodes:     lo.FromPtr(params.DressCodes),
		MinRating:      lo.FromPtr(params.MinRating),
		OpenTonight:    lo.FromPtr(params.OpenTonight),
		OpenNow:        lo.FromPtr(params.OpenNow),
		HasPromotion:   lo.FromPtr(params.HasPromotion),
		FavouritesOnly: lo.FromPtr(params.FavouritesOnly),
	}
}
