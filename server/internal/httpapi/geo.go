package httpapi

import "context"

func (h *handlers) ListHotspots(ctx context.Context, _ ListHotspotsRequestObject) (ListHotspotsResponseObject, error) {
	hotspots, err := h.GeoSearch.ListHotspots(ctx)
	return ListHotspots200JSONResponse(hotspots), err
}

func (h *handlers) SearchCities(ctx context.Context, request SearchCitiesRequestObject) (SearchCitiesResponseObject, error) {
	cities, err := h.GeoSearch.SearchCities(ctx, request.Params.Q)
	return SearchCities200JSONResponse(cities), err
}

func (h *handlers) SearchAddresses(ctx context.Context, request SearchAddressesRequestObject) (SearchAddressesResponseObject, error) {
	addresses, err := h.GeoSearch.SearchAddresses(ctx, request.Params)
	return SearchAddresses200JSONResponse(addresses), err
}
