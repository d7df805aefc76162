package seed

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/samber/lo"

	"nightpin.app/server/internal/access"
	"nightpin.app/server/internal/app"
	"nightpin.app/server/internal/auth"
	"nightpin.app/server/internal/searchtext"
)

// userFile is users.yaml.
type userFile struct {
	Password  string
	Logins    []account
	Moderator string
	Regulars  []string
	Others    []string
}

type account struct{ Name, Email string }

// listAccounts returns every user. Those without a login get an address derived from their name.
func (f userFile) listAccounts() []account {
	accounts := slices.Clone(f.Logins)
	for _, name := range slices.Concat(f.Regulars, f.Others) {
		localPart := strings.ReplaceAll(searchtext.Normalize(name), " ", ".")
		accounts = append(accounts, account{Name: name, Email: localPart + "@members.nightpin.test"})
	}
	return accounts
}

// createUsers inserts the rows itself, because the only service that creates a user sends a mail.
func createUsers(ctx context.Context, dependencies app.Dependencies, users userFile) (map[string]access.Actor, error) {
	passwordHash, err := auth.HashPassword(users.Password, dependencies.BcryptCost)
	if err != nil {
		return nil, err
	}
	createdAt := dependencies.Now().AddDate(0, 0, -historyDayCount)
	actorsByName := map[string]access.Actor{}
	for _, user := range users.listAccounts() {
		actor := access.Actor{IsModerator: user.Name == users.Moderator}
		err := dependencies.Store.Pool.QueryRow(ctx, `
			INSERT INTO users (email, display_name, password_hash, is_moderator, created_at)
			VALUES ($1, $2, $3, $4, $5)
			RETURNING id`,
			user.Email, user.Name, lo.Ternary(slices.Contains(users.Logins, user), &passwordHash, nil), actor.IsModerator, createdAt,
		).Scan(&actor.UserID)
		if err != nil {
			return nil, fmt.Errorf("create user %q: %w", user.Name, err)
		}
		actorsByName[user.Name] = actor
	}
	return actorsByName, nil
}
