package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"nightpin.app/server/internal/apperror"
	"nightpin.app/server/internal/db"
)

// deliveryWindow is the maximum age of a request whose mail is still sent.
const deliveryWindow = 15 * time.Minute

// ErrRecipientRejected is the error of a Mailer for an address that a retry cannot reach either.
var ErrRecipientRejected = errors.New("recipient rejected permanently")

// SignInMail is the content of one sign-in mail.
type SignInMail struct {
	Recipient string
	// Code is typed into the app, and Token is the secret of the link. Using one consumes both.
	Code, Token string
}

// Mailer delivers sign-in mail.
type Mailer interface {
	SendSignInMail(ctx context.Context, mail SignInMail) error
}

// MailQueue schedules a call of Service.DeliverSignInMail, and retries it until it succeeds.
type MailQueue interface {
	EnqueueSignInMail(ctx context.Context, codeID uuid.UUID) error
}

// RequestSignInMail queues a sign-in mail. It never reads the users table, so its result and its
// duration are the same for every address.
func (s *Service) RequestSignInMail(ctx context.Context, typedEmail string) error {
	email, err := NormalizeEmail(typedEmail)
	if err != nil {
		return err
	}
	now := s.now()
	var attemptID int64
	var codeID uuid.UUID
	err = s.store.RunInTransaction(ctx, func(queries *db.Queries) (err error) {
		if err = mailLimit.lockAndCheck(ctx, queries, email, now); err != nil {
			return err
		}
		if attemptID, err = mailLimit.recordAttempt(ctx, queries, email, now); err != nil {
			return err
		}
		codeID, err = queries.InsertSignInCode(ctx, db.InsertSignInCodeParams{Email: email, CreatedAt: now, ExpiresAt: now.Add(deliveryWindow)})
		return err
	})
	if err != nil {
		return fmt.Errorf("request sign-in mail: %w", err)
	}

	if err := s.mailQueue.EnqueueSignInMail(ctx, codeID); err != nil {
		// Otherwise the requests made during an outage would exhaust the address's limit.
		cancelError := s.store.CancelSignInMail(ctx, db.CancelSignInMailParams{CodeID: codeID, AttemptID: attemptID})
		return apperror.NewUnavailable("We can’t send e-mails right now. Try again in a few minutes, or use your password.",
			errors.Join(err, cancelError))
	}
	return nil
}

// DeliverSignInMail generates the code and the token of a requested mail, stores their hashes and
// sends them. A retry replaces both. A request that is consumed, deleted or too old gets no mail.
func (s *Service) DeliverSignInMail(ctx context.Context, codeID uuid.UUID) error {
	code, err := generateCode()
	if err != nil {
		return err
	}
	token, now := rand.Text(), s.now()
	email, err := s.store.SetSignInCodeHashes(ctx, db.SetSignInCodeHashesParams{
		ID:             codeID,
		CodeHash:       computeHMAC(s.hashKey, code),
		TokenHash:      computeHMAC(s.hashKey, token),
		ExpiresAt:      now.Add(CodeLifetime),
		RequestedAfter: now.Add(-deliveryWindow),
	})
	if db.IsNotFound(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("store hashes of sign-in code %s: %w", codeID, err)
	}
	return s.mailer.SendSignInMail(ctx, SignInMail{Recipient: email, Code: code, Token: token})
}
