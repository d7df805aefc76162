package mail_test

import (
	"errors"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"

	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/apitest/smtptest"
	"nightpin.app/server/internal/auth"
	"nightpin.app/server/internal/config"
	"nightpin.app/server/internal/mail"
)

var signInMail = auth.SignInMail{Recipient: "mia@example.com", Code: "012345", Token: "LINKTOKEN"}

func sendMail(t *testing.T, smtpURL string, signInMail auth.SignInMail) error {
	t.Helper()
	mailer, err := mail.NewSMTPMailer(config.Config{
		SMTPURL: smtpURL, PublicURL: "https://nightpin.example",
		MailFrom: "Nightpin <hello@nightpin.example>", SupportEmail: apitest.SupportEmail,
	})
	require.NoError(t, err)
	return mailer.SendSignInMail(t.Context(), signInMail)
}

func deliverSignInMail(t *testing.T) *gomail.Msg {
	t.Helper()
	server := smtptest.NewServer(t)
	require.NoError(t, sendMail(t, smtptest.BuildURL(server.Address), signInMail))
	return server.WaitForMessage()
}

func TestMailGoesFromTheSenderToTheRecipient(t *testing.T) {
	t.Parallel()
	message := deliverSignInMail(t)

	assert.Equal(t, []string{`"Nightpin" <hello@nightpin.example>`}, message.GetFromString())
	assert.Equal(t, []string{"<mia@example.com>"}, message.GetToString())
}

func TestSubjectHoldsTheCode(t *testing.T) {
	t.Parallel()
	assert.Equal(t, []string{"012345 is your Nightpin sign-in code"}, deliverSignInMail(t).GetGenHeader(gomail.HeaderSubject))
}

func TestPlainTextAndHTMLBothHoldTheLinkAndTheCode(t *testing.T) {
	t.Parallel()
	partByType := lo.KeyBy(deliverSignInMail(t).GetParts(), (*gomail.Part).GetContentType)

	for _, contentType := range []gomail.ContentType{gomail.TypeTextPlain, gomail.TypeTextHTML} {
		require.Contains(t, partByType, contentType)
		content, err := partByType[contentType].GetContent()
		require.NoError(t, err)
		assert.Contains(t, string(content), "https://nightpin.example/sign-in#token=LINKTOKEN")
		assert.Contains(t, string(content), "012345")
	}
}

func TestLogoIsEmbeddedUnderTheContentIDThatTheHTMLUses(t *testing.T) {
	t.Parallel()
	embeddedFiles := deliverSignInMail(t).GetEmbeds()

	require.Len(t, embeddedFiles, 1)
	assert.Equal(t, "<logo.png>", embeddedFiles[0].Header.Get("Content-ID"))
}

func TestErrorOmitsTheRecipient(t *testing.T) {
	t.Parallel()
	smtpURL := smtptest.BuildURL(smtptest.NewServer(t).Address)

	err := sendMail(t, smtpURL, auth.SignInMail{Recipient: smtptest.RejectedRecipient})

	require.ErrorContains(t, err, "no mailbox for")
	assert.NotContains(t, err.Error(), smtptest.RejectedRecipient)
}

func TestOnlyAPermanentRefusalRejectsTheRecipient(t *testing.T) {
	t.Parallel()
	smtpURL := smtptest.BuildURL(smtptest.NewServer(t).Address)

	for recipient, expected := range map[string]bool{smtptest.RejectedRecipient: true, smtptest.GreylistedRecipient: false} {
		err := sendMail(t, smtpURL, auth.SignInMail{Recipient: recipient})

		require.Error(t, err, recipient)
		assert.Equal(t, expected, errors.Is(err, auth.ErrRecipientRejected), recipient)
	}
}
