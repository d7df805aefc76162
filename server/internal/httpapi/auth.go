package httpapi

import "context"

func (h *handlers) RequestSignInMail(ctx context.Context, request RequestSignInMailRequestObject) (RequestSignInMailResponseObject, error) {
	return RequestSignInMail202Response{}, h.Auth.RequestSignInMail(ctx, request.Body.Email)
}

func (h *handlers) VerifySignIn(ctx context.Context, request VerifySignInRequestObject) (VerifySignInResponseObject, error) {
	session, err := h.Auth.VerifySignIn(ctx, *request.Body)
	return VerifySignIn200JSONResponse{SignedInJSONResponse(session)}, err
}

func (h *handlers) SignInWithPassword(ctx context.Context, request SignInWithPasswordRequestObject) (SignInWithPasswordResponseObject, error) {
	session, err := h.Auth.SignInWithPassword(ctx, *request.Body)
	return SignInWithPassword200JSONResponse{SignedInJSONResponse(session)}, err
}

func (h *handlers) SignOut(ctx context.Context, _ SignOutRequestObject) (SignOutResponseObject, error) {
	return SignOut204Response{}, h.Sessions.SignOut(ctx, getActor(ctx))
}
