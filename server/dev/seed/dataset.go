package seed

import (
	"errors"
	"fmt"
	"os"
	"path/filepath"
	"slices"
	"time"

	"go.yaml.in/yaml/v3"
)

// dataset is the content of the YAML files.
type dataset struct {
	directory  string
	users      userFile
	texts      textFile
	member     memberFile
	moderation moderationFile
	clubs      []club
}

func readDataset(directory string) (dataset, error) {
	data := dataset{directory: directory}
	err := errors.Join(
		decodeFile(filepath.Join(directory, "users.yaml"), &data.users),
		decodeFile(filepath.Join(directory, "texts.yaml"), &data.texts),
		decodeFile(filepath.Join(directory, "member.yaml"), &data.member),
		decodeFile(filepath.Join(directory, "moderation.yaml"), &data.moderation),
	)
	if err != nil {
		return dataset{}, err
	}
	cityPaths, err := filepath.Glob(filepath.Join(directory, "clubs", "*.yaml"))
	if err != nil {
		return dataset{}, fmt.Errorf("list club files in %s: %w", directory, err)
	}
	for _, path := range cityPaths {
		var cityClubs []club
		if err := decodeFile(path, &cityClubs); err != nil {
			return dataset{}, err
		}
		data.clubs = append(data.clubs, cityClubs...)
	}
	return data, nil
}

// decodeFile rejects unknown keys, so that a misspelt one is an error and not missing data.
func decodeFile(path string, target any) error {
	file, err := os.Open(path)
	if err != nil {
		return err
	}
	defer file.Close()
	decoder := yaml.NewDecoder(file)
	decoder.KnownFields(true)
	if err := decoder.Decode(target); err != nil {
		return fmt.Errorf("decode %s: %w", path, err)
	}
	return nil
}

// weekday is written as its first three letters.
type weekday time.Weekday

var weekdayNames = []string{"Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"}

func (w *weekday) UnmarshalText(text []byte) error {
	index := slices.Index(weekdayNames, string(text))
	if index < 0 {
		return fmt.Errorf("weekday %q is not one of %v", text, weekdayNames)
	}
	*w = weekday(index)
	return nil
}
