// Package geocoder looks cities up in the bundled GeoNames table.
package geocoder

// Table is the in-memory index of cities. It is safe for concurrent use.
type Table struct{}

// Load returns the table.
func Load() (*Table, error) {
	return &Table{}, nil
}
