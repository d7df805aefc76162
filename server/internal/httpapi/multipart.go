package httpapi

import (
	"errors"
	"io"
	"mime/multipart"
	"net/http"
	"slices"

	"github.com/google/uuid"

	"nightpin.app/server/internal/apperror"
	"nightpin.app/server/internal/media"
)

// multipartForm holds the content of each field of an upload.
type multipartForm map[string][]byte

// readMultipartForm reads the fields in fieldNames, in any order, and skips the others. requestGuard
// has limited the size of the body, so nothing needs a temporary file.
func readMultipartForm(reader *multipart.Reader, fieldNames ...string) (multipartForm, error) {
	form := multipartForm{}
	for {
		part, err := reader.NextPart()
		if err == io.EOF { //nolint:errorlint // A wrapped io.EOF means that the body is truncated.
			return form, nil
		}
		if err != nil {
			return nil, translateMultipartError(err)
		}
		name := part.FormName()
		if !slices.Contains(fieldNames, name) {
			continue
		}
		if _, isRepeated := form[name]; isRepeated {
			return nil, apperror.NewInvalidField(name, "Send this only once.")
		}
		if form[name], err = io.ReadAll(part); err != nil {
			return nil, translateMultipartError(err)
		}
	}
}

func translateMultipartError(err error) error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return media.ErrFileTooLarge
	}
	return errUnreadableRequest
}

func (f multipartForm) getFile(name string) ([]byte, error) {
	if len(f[name]) == 0 {
		return nil, apperror.NewInvalidField(name, "Choose a photo.")
	}
	return f[name], nil
}

func (f multipartForm) getUUID(name string) (uuid.UUID, error) {
	if len(f[name]) == 0 {
		return uuid.Nil, apperror.NewInvalidField(name, missingValueMessage)
	}
	id, err := uuid.ParseBytes(f[name])
	if err != nil {
		return uuid.Nil, apperror.NewInvalidField(name, invalidValueMessage)
	}
	return id, nil
}

func (f multipartForm) getOptionalText(name string) (string, error) {
	text := string(f[name])
	if isUnstorable(text) {
		return "", apperror.NewInvalidField(name, unstorableTextMessage)
	}
	return text, nil
}
