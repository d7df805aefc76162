// Command build-cities writes the data files that internal/geocoder embeds. Their format is
// described in internal/geocoder/data/README.md.
package main

import (
	"fmt"
	"log"
	"os"
	"path/filepath"
	"slices"
	"strings"

	"github.com/klauspost/compress/zstd"

	"nightpin.app/server/internal/searchtext"
)

func main() {
	log.SetFlags(0)
	if len(os.Args) != 4 {
		log.Fatal("usage: build-cities CITIES500_TXT ADMIN1_JSON OUTPUT_DIRECTORY")
	}
	if err := buildTable(os.Args[1], os.Args[2], os.Args[3]); err != nil {
		log.Fatal(err)
	}
}

func buildTable(citiesPath, regionsPath, outputDirectory string) error {
	cities, err := readCities(citiesPath)
	if err != nil {
		return err
	}
	regionNames, err := readRegionNames(regionsPath)
	if err != nil {
		return err
	}
	cities = assignParents(cities)

	if err := writeLines(filepath.Join(outputDirectory, "cities.tsv.zst"), formatCities(cities, regionNames)); err != nil {
		return err
	}
	return writeLines(filepath.Join(outputDirectory, "names.tsv.zst"), formatNames(cities))
}

func formatCities(cities []city, regionNames map[string]string) []string {
	lines := make([]string, len(cities))
	for index, city := range cities {
		lines[index] = fmt.Sprintf("%d\t%s\t%s\t%.4f\t%.4f\t%d\t%s\t%s\t%s\t%s\n",
			city.id, city.name, city.parentName, city.position.Lat, city.position.Lng, city.population,
			regionNames[city.getRegionKey()], city.regionCode, city.country, city.timeZone)
	}
	return lines
}

// formatNames normalizes and sorts the names here, so that the server does not at each start.
func formatNames(cities []city) []string {
	var lines []string
	for index, city := range cities {
		if city.isDistrict {
			continue
		}
		kindsByName := map[string]string{}
		for _, name := range city.alternateNames {
			kindsByName[searchtext.Normalize(name)] = "a"
		}
		words := strings.Fields(searchtext.Normalize(city.name))
		for start := range words {
			kindsByName[strings.Join(words[start:], " ")] = "s"
		}
		kindsByName[strings.Join(words, " ")] = "p"
		delete(kindsByName, "")

		for name, kind := range kindsByName {
			lines = append(lines, fmt.Sprintf("%s\t%s\t%d\n", name, kind, index))
		}
	}
	slices.Sort(lines)
	return lines
}

func writeLines(path string, lines []string) error {
	encoder, err := zstd.NewWriter(nil, zstd.WithEncoderLevel(zstd.SpeedBestCompression))
	if err != nil {
		return fmt.Errorf("create encoder: %w", err)
	}
	return os.WriteFile(path, encoder.EncodeAll([]byte(strings.Join(lines, "")), nil), 0o644)
}
