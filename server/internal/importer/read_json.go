package importer

import (
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"strconv"
	"strings"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geojson"
	"github.com/samber/lo"
)

// osmDocument is a GeoJSON FeatureCollection or an Overpass response.
type osmDocument struct {
	Features []json.RawMessage
	Elements []osmElement
	Remark   string
}

type osmFeature struct {
	ID         any
	Properties map[string]any
	Geometry   *geojson.Geometry
}

type osmElement struct {
	osmPosition
	Type   string
	ID     int64
	Tags   map[string]any
	Center osmPosition
	Bounds struct{ MinLat, MinLon, MaxLat, MaxLon float64 }
	Nodes  []int64
}

// osmPosition is zero where an element has none.
type osmPosition struct{ Lat, Lon float64 }

func (p osmPosition) convertToPoint() orb.Point {
	return orb.Point{p.Lon, p.Lat}
}

func readJSON(text []byte) ([]record, error) {
	var document osmDocument
	err := json.Unmarshal(text, &document)
	if syntaxError, ok := errors.AsType[*json.SyntaxError](err); ok {
		return nil, fmt.Errorf("parse JSON on line %d: %w", countLines(text[:syntaxError.Offset]), err)
	}
	switch {
	case err != nil:
		return nil, fmt.Errorf("parse JSON: %w", err)
	case strings.Contains(document.Remark, "error"):
		return nil, fmt.Errorf("the Overpass response is incomplete: %s", document.Remark)
	case document.Features != nil:
		return convertFeatures(document.Features)
	case document.Elements != nil:
		return convertElements(document.Elements), nil
	default:
		return nil, errors.New(`the JSON object has neither "features" (GeoJSON) nor "elements" (Overpass)`)
	}
}

func convertFeatures(features []json.RawMessage) ([]record, error) {
	records := make([]record, len(features))
	for index, content := range features {
		label := fmt.Sprintf("feature %d", index+1)
		var feature osmFeature
		if err := json.Unmarshal(content, &feature); err != nil {
			return nil, fmt.Errorf("parse %s: %w", label, err)
		}
		var centre orb.Point
		if feature.Geometry != nil && feature.Geometry.Coordinates != nil {
			// Overpass's "center" is also that of the bounding box, so both formats agree.
			centre = feature.Geometry.Coordinates.Bound().Center()
		}
		records[index] = newOSMRecord(label, formatValue(feature.ID), feature.Properties, centre)
	}
	return records, nil
}

func convertElements(elements []osmElement) []record {
	pointsByNodeID := map[int64]orb.Point{}
	for _, element := range elements {
		if element.Type == "node" {
			pointsByNodeID[element.ID] = element.convertToPoint()
		}
	}
	var records []record
	for _, element := range elements {
		// An element without tags is a corner of a building, not a record.
		if len(element.Tags) > 0 {
			osmID := fmt.Sprintf("%s/%d", element.Type, element.ID)
			records = append(records, newOSMRecord(osmID, osmID, element.Tags, element.computeCentre(pointsByNodeID)))
		}
	}
	return records
}

// computeCentre reads a node, or a way as "out center", "out geom" or "out; >; out skel" prints it.
func (e osmElement) computeCentre(pointsByNodeID map[int64]orb.Point) orb.Point {
	bounds := orb.Bound{Min: orb.Point{e.Bounds.MinLon, e.Bounds.MinLat}, Max: orb.Point{e.Bounds.MaxLon, e.Bounds.MaxLat}}
	corners := orb.MultiPoint(lo.Values(lo.PickByKeys(pointsByNodeID, e.Nodes)))
	return cmp.Or(e.convertToPoint(), e.Center.convertToPoint(), bounds.Center(), corners.Bound().Center())
}

func newOSMRecord(label, id string, tags map[string]any, centre orb.Point) record {
	values := map[string]string{
		latField[0]: strconv.FormatFloat(centre.Lat(), 'f', -1, 64),
		lngField[0]: strconv.FormatFloat(centre.Lon(), 'f', -1, 64),
	}
	if osmIDPattern.MatchString(id) {
		values[osmIDField[0]] = id
	}
	for _, key := range allKeys {
		if value, ok := tags[key]; ok && values[key] == "" {
			values[key] = formatValue(value)
		}
	}
	osmRecord := record{values: values}
	osmRecord.label = cmp.Or(osmRecord.getOSMID(), label)
	osmRecord.isNightclub = osmRecord.hasNightclubAmenity()
	return osmRecord
}

// formatValue writes a JSON value as an OpenStreetMap tag would hold it.
func formatValue(value any) string {
	switch typed := value.(type) {
	case string:
		return typed
	case float64:
		return strconv.FormatFloat(typed, 'f', -1, 64)
	case []any:
		return strings.Join(lo.Map(typed, func(item any, _ int) string { return formatValue(item) }), ";")
	default:
		return ""
	}
}
