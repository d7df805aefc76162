package importer

import (
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"slices"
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
	Geometry   geometryBounds
}

// geometryBounds is the bounding box of a GeoJSON geometry. It is zero for null and for a collection.
type geometryBounds orb.Bound

func (b *geometryBounds) UnmarshalJSON(content []byte) error {
	var header *struct{ Type string }
	if err := json.Unmarshal(content, &header); err != nil {
		return err
	}
	// OpenStreetMap exports hold no collections, and orb panics on one with a null member.
	if header == nil || header.Type == "GeometryCollection" {
		return nil
	}
	geometry, err := geojson.UnmarshalGeometry(content)
	if err != nil {
		return err
	}
	*b = geometryBounds(geometry.Geometry().Bound())
	return nil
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
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		return nil, fmt.Errorf("parse JSON on line %d: %w", countLines(text[:typeError.Offset]), err)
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
		records[index] = newOSMRecord(label, formatValue(feature.ID), feature.Properties, orb.Bound(feature.Geometry))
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
			records = append(records, newOSMRecord(osmID, osmID, element.Tags, element.computeBounds(pointsByNodeID)))
		}
	}
	return records
}

// computeBounds reads a node, or a way as "out center", "out geom" or "out; >; out skel" prints it.
func (e osmElement) computeBounds(pointsByNodeID map[int64]orb.Point) orb.Bound {
	bounds := orb.Bound{Min: orb.Point{e.Bounds.MinLon, e.Bounds.MinLat}, Max: orb.Point{e.Bounds.MaxLon, e.Bounds.MaxLat}}
	corners := orb.MultiPoint(lo.Values(lo.PickByKeys(pointsByNodeID, e.Nodes)))
	return cmp.Or(e.convertToPoint().Bound(), e.Center.convertToPoint().Bound(), bounds, corners.Bound())
}

func newOSMRecord(label, id string, tags map[string]any, bounds orb.Bound) record {
	values := map[string]string{}
	// A missing or null coordinate decodes as 0, which would move the club to another country.
	if !slices.Contains([]float64{bounds.Left(), bounds.Right(), bounds.Bottom(), bounds.Top()}, 0) {
		// Overpass's "center" is also that of the bounding box, so the formats agree.
		centre := bounds.Center()
		values[latField[0]], values[lngField[0]] = formatValue(centre.Lat()), formatValue(centre.Lon())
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
	osmID, _ := osmRecord.parseOSMID() // readOptionalValues reports the error.
	osmRecord.label = cmp.Or(osmID, label)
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
