package httpapi_test

import (
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/db/dbtest"
)

// listInvalidValues returns values that schema does not allow, by what is wrong with each. Only JSON
// has types; everywhere else a value is sent as text.
func listInvalidValues(schema *openapi3.Schema, isJSON bool) map[string]any {
	values := map[string]any{}
	if isJSON && !schema.Nullable {
		values["null"] = nil
	}
	if len(schema.AnyOf) > 0 {
		schema = schema.AnyOf[0].Value // How the contract makes an enum nullable.
	}
	if isJSON {
		values["mistyped"] = lo.Ternary[any](schema.Type.Is("string"), 7, "7")
		values["mistyped as a nested list"] = [][]int{{7}}
	}
	switch {
	case schema.Type.Is("string"):
		maps.Copy(values, listInvalidStrings(schema))
	case schema.Type.Is("number"), schema.Type.Is("integer"):
		maps.Copy(values, listInvalidNumbers(schema))
	case schema.Type.Is("boolean"):
		values["not a boolean"] = "maybe"
	case schema.Type.Is("array"):
		maps.Copy(values, listInvalidArrays(schema, isJSON))
	case schema.Type.Is("object"):
		maps.Copy(values, listInvalidObjects(schema))
	}
	return values
}

func listInvalidStrings(schema *openapi3.Schema) map[string]any {
	values := map[string]any{"NUL": "Lichthof\x00"}
	if schema.MinLength > 0 {
		values["too short"] = strings.Repeat("a", int(schema.MinLength)-1)
	}
	if schema.MaxLength != nil {
		values["too long"] = strings.Repeat("a", int(*schema.MaxLength)+1)
	}
	if schema.Format != "" || schema.Pattern != "" || len(schema.Enum) > 0 {
		values["malformed"] = "not valid"
	}
	return values
}

func listInvalidNumbers(schema *openapi3.Schema) map[string]any {
	values := map[string]any{
		"NaN": "NaN", "infinite": "Inf", "overflowing": json.Number("1e999"), "not a number": "five",
		"too small": *schema.Min - 1, "too large": *schema.Max + 1,
	}
	if schema.Type.Is("integer") {
		values["fractional"] = *schema.Min + 0.5
	}
	return values
}

func listInvalidArrays(schema *openapi3.Schema, isJSON bool) map[string]any {
	itemSchema := schema.Items.Value
	// The items of every array in a request are objects or enum values.
	var validItem any = pickRequiredValues(listPropertyFields(itemSchema, "json"), exampleValues)
	if len(itemSchema.Enum) > 0 {
		validItem = itemSchema.Enum[0]
	}
	values := map[string]any{"too many items": slices.Repeat([]any{validItem}, int(*schema.MaxItems)+1)}
	for fault, item := range listInvalidValues(itemSchema, isJSON) {
		values["item "+fault] = []any{validItem, item}
	}
	return values
}

func listInvalidObjects(schema *openapi3.Schema) map[string]any {
	fields := listPropertyFields(schema, "json")
	values := map[string]any{}
	for _, field := range fields {
		for fault, object := range listInvalidVariants(pickRequiredValues(fields, exampleValues), field) {
			values[field.name+" "+fault] = object
		}
	}
	return values
}

// listInvalidVariants returns copies of validValues in which only field is wrong, by its fault.
func listInvalidVariants(validValues fieldValues, field contractField) map[string]fieldValues {
	variants := lo.MapValues(listInvalidValues(field.schema, field.location == "json"), func(value any, _ string) fieldValues {
		return lo.Assign(validValues, fieldValues{field.name: value})
	})
	if field.isRequired && field.location != "path" {
		variants["missing"] = lo.OmitByKeys(validValues, []string{field.name})
	}
	if field.location == "header" {
		delete(variants, "NUL") // HTTP cannot carry it.
	}
	return variants
}

// signInWithEveryPermission returns a moderator who also manages the club.
func signInWithEveryPermission(server *apitest.Server, clubID uuid.UUID) *apitest.Client {
	moderator := server.SignInAsModerator()
	postDecision(moderator, "claims", createClaim(moderator, clubID), "approve").RequireSuccess()
	return moderator
}

func TestEveryInvalidValueIsRefusedByItsFieldName(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t).StartWorkers()
	clubID := server.CreateClub(dbtest.Club{})
	client := signInWithEveryPermission(server, clubID)

	for _, operation := range listContractOperations() {
		validValues := buildValidValues(t, server, operation, clubID)
		for _, field := range operation.fields {
			for fault, values := range listInvalidVariants(validValues, field) {
				response := operation.sendRequest(client, values)

				description := fmt.Sprintf("%s, %s %s: %.200s", operation.id, field.name, fault, response.Body)
				if assert.Equal(t, http.StatusUnprocessableEntity, response.Status, description) {
					assert.Contains(t, response.DecodeError().Fields, field.name, description)
				}
			}
		}
	}
}

func TestEveryOversizedBodyIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t).StartWorkers()
	clubID := server.CreateClub(dbtest.Club{})
	client := signInWithEveryPermission(server, clubID)

	for _, operation := range listContractOperations() {
		values := buildValidValues(t, server, operation, clubID)
		switch {
		case operation.hasFieldIn("json"):
			values[operation.fields[0].name] = strings.Repeat("a", 100_000)
		case operation.hasFieldIn("form"):
			values["file"] = strings.Repeat("a", 1_600_000)
		default:
			continue
		}

		assert.Equal(t, http.StatusRequestEntityTooLarge, operation.sendRequest(client, values).Status, operation.id)
	}
}
