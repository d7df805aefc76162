package mail

import (
	"embed"
	"errors"
	htmltemplate "html/template"
	texttemplate "text/template"

	gomail "github.com/wneessen/go-mail"

	"nightpin.app/server/internal/auth"
	"nightpin.app/server/internal/config"
)

//go:embed templates
var templateFiles embed.FS

var (
	textTemplate = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/sign_in.txt.tmpl"))
	htmlTemplate = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/sign_in.html.tmpl"))
)

type templateData struct {
	Code, Link, SupportEmail string
	LifetimeMinutes          int
}

// BuildSignInLink returns the address of the page that opens the app. The token is in the fragment,
// which browsers never send, so it reaches no access log.
func BuildSignInLink(publicURL, token string) string {
	return publicURL + "/sign-in#token=" + token
}

func newSignInMessage(config config.Config, mail auth.SignInMail) (*gomail.Msg, error) {
	data := templateData{
		Code:            mail.Code,
		Link:            BuildSignInLink(config.PublicURL, mail.Token),
		SupportEmail:    config.SupportEmail,
		LifetimeMinutes: int(auth.CodeLifetime.Minutes()),
	}
	message := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	// With the code in the subject, the notification is enough to sign in.
	message.Subject(mail.Code + " is your Nightpin sign-in code")
	message.SetGenHeader("Auto-Submitted", "auto-generated")
	return message, errors.Join(
		message.From(config.MailFrom),
		message.To(mail.Recipient),
		message.ReplyTo(config.SupportEmail),
		message.SetBodyTextTemplate(textTemplate, data),
		message.AddAlternativeHTMLTemplate(htmlTemplate, data),
		// Mail clients block remote images and SVG.
		message.EmbedFromEmbedFS("templates/logo.png", &templateFiles),
	)
}
