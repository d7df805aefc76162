package: api
output: models.gen.go
generate:
  models: true
compatibility:
  # Generates allOf as embedded structs, so that one function fills a ClubSummary.
  schema-merging-behavior: v1
  always-prefix-enum-values: true
output-options:
  # Keeps the WebSocket messages, which no path refers to.
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [IDs, URLs, JPEG]
