package httpapi_test

import (
	"cmp"
	"fmt"
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/samber/lo"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/db/dbtest"
)

// This file builds a valid request for any operation of openapi.yaml. The tests of permissions,
// privacy and invalid input use it to cover every operation.

// contractField is a parameter of an operation, or a property of its body.
type contractField struct {
	name string
	// location is "path", "query", "header", "json" or "form".
	location   string
	isRequired bool
	schema     *openapi3.Schema
}

type contractOperation struct {
	id, method, pathPattern string
	fields                  []contractField
}

// fieldValues are the values of one request, by field name.
type fieldValues = map[string]any

var listContractOperations = sync.OnceValue(func() []contractOperation {
	document := lo.Must(openapi3.NewLoader().LoadFromData(api.Specification))
	var operations []contractOperation
	for pathPattern, pathItem := range document.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			fields := listBodyFields(definition.RequestBody)
			for _, reference := range slices.Concat(pathItem.Parameters, definition.Parameters) {
				parameter := reference.Value
				fields = append(fields, contractField{parameter.Name, parameter.In, parameter.Required, parameter.Schema.Value})
			}
			operations = append(operations, contractOperation{definition.OperationID, method, pathPattern, fields})
		}
	}
	slices.SortFunc(operations, func(a, b contractOperation) int { return cmp.Compare(a.id, b.id) })
	return operations
})

func listBodyFields(body *openapi3.RequestBodyRef) []contractField {
	if body == nil {
		return nil
	}
	if form := body.Value.Content["multipart/form-data"]; form != nil {
		return listPropertyFields(form.Schema.Value, "form")
	}
	return listPropertyFields(body.Value.Content["application/json"].Schema.Value, "json")
}

func listPropertyFields(schema *openapi3.Schema, location string) []contractField {
	var fields []contractField
	for _, part := range schema.AllOf {
		fields = append(fields, listPropertyFields(part.Value, location)...)
	}
	for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
		fields = append(fields, contractField{name, location, slices.Contains(schema.Required, name), schema.Properties[name].Value})
	}
	return fields
}

func (o contractOperation) hasFieldIn(location string) bool {
	return slices.ContainsFunc(o.fields, func(field contractField) bool { return field.location == location })
}

// sendRequest puts each of values where the contract expects it.
func (o contractOperation) sendRequest(client *apitest.Client, values fieldValues) *apitest.Response {
	path, query, header := o.pathPattern, url.Values{}, http.Header{}
	jsonBody, formFields := fieldValues{}, []formField{}
	for _, field := range o.fields {
		value, isSet := values[field.name]
		if !isSet {
			continue
		}
		switch text := fmt.Sprint(value); field.location {
		case "path":
			path = strings.Replace(path, "{"+field.name+"}", url.PathEscape(text), 1)
		case "query":
			query[field.name] = formatQueryValues(value)
		case "header":
			header.Set(field.name, text)
		case "json":
			jsonBody[field.name] = value
		case "form":
			formFields = append(formFields, formField{field.name, []byte(text)})
		}
	}
	path += "?" + query.Encode()

	switch {
	case o.hasFieldIn("json"):
		return client.SendJSON(o.method, path, jsonBody)
	case o.hasFieldIn("form"):
		formHeader, body := encodeForm(formFields...)
		return client.Send(o.method, path, lo.Assign(header, formHeader), body)
	default:
		return client.Send(o.method, path, header, nil)
	}
}

func formatQueryValues(value any) []string {
	if items, isList := value.([]any); isList {
		return lo.Map(items, func(item any, _ int) string { return fmt.Sprint(item) })
	}
	return []string{fmt.Sprint(value)}
}

// exampleClubName is also the value of the search and duplicate parameters.
const exampleClubName = "Lichthof"

// exampleValues are valid values of the required fields that refer to no record.
var exampleValues = fieldValues{
	"q": exampleClubName, "name": exampleClubName, "address": "Holzmarktstraße 9", "lat": dbtest.Berlin.Lat, "lng": dbtest.Berlin.Lng,
	"weekday": 5, "open": "23:00", "close": "06:00",
	"kind": "party", "title": "Pressure Drop", "startsAt": "2027-01-09T23:00", "endsAt": "2027-01-10T06:00",
	"stars": 4, "file": string(smallJPEG), "size": "full", "email": "mara@example.com",
	"note": "I run the bookings.", "targetType": "club", "reason": "Wrong details",
}

func pickRequiredValues(fields []contractField, values fieldValues) fieldValues {
	requiredNames := lo.FilterMap(fields, func(field contractField, _ int) (string, bool) { return field.name, field.isRequired })
	return lo.PickByKeys(values, requiredNames)
}

// buildValidValues returns the required values of operation, and creates the records that they refer
// to. An operation on a club, or on something of a club's, gets the club with clubID.
func buildValidValues(t *testing.T, server *apitest.Server, operation contractOperation, clubID uuid.UUID) fieldValues {
	t.Helper()
	switch email := uuid.NewString() + "@example.com"; operation.id {
	case "verifySignIn":
		return fieldValues{"token": server.ReceiveSignInMail(email).Token}
	case "signInWithPassword":
		server.CreateUserWithPassword(email, "correct horse")
		return fieldValues{"email": email, "password": "correct horse"}
	}
	values := lo.Assign(exampleValues, fieldValues{"clubId": clubID, "targetId": clubID})
	for _, field := range operation.fields {
		switch field.name {
		case "id":
			values["id"] = createPathTarget(t, server, operation, clubID)
		case "userId":
			values["userId"] = server.SignInAsManager(clubID).UserID
		}
	}
	return pickRequiredValues(operation.fields, values)
}

// createPathTarget returns the {id} of a record that is in the state which operation requires.
func createPathTarget(t *testing.T, server *apitest.Server, operation contractOperation, clubID uuid.UUID) uuid.UUID {
	t.Helper()
	switch operation.id {
	case "approveClub", "rejectClub":
		return server.CreateClub(dbtest.Club{Status: api.ClubStatusPending})
	case "reopenClub":
		return server.CreateClub(dbtest.Club{Status: api.ClubStatusClosed})
	case "updateEvent", "deleteEvent":
		return dbtest.CreateEvent(t, server.Store, clubID, dbtest.Event{})
	case "getPhotoFile", "deletePhoto":
		return addPhoto(server.SignInAsMember(), clubID).ID
	case "getPictureFile":
		_, pictureID, _ := strings.Cut(addPicture(server.SignInAsMember()), "/pictures/")
		return uuid.MustParse(pictureID)
	case "approveClaim", "rejectClaim":
		return createClaim(server.SignInAsMember(), clubID)
	case "upholdReport", "dismissReport":
		return addReports(server, api.ReportTargetTypeClub, clubID, 1)
	case "suspendUser":
		return server.SignInAsMember().UserID
	case "reinstateUser":
		userID := server.SignInAsMember().UserID
		postDecision(server.SignInAsModerator(), "users", userID, "suspend").RequireSuccess()
		return userID
	default:
		return clubID
	}
}
