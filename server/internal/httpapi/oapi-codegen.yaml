package: httpapi
output: server.gen.go
generate:
  chi-server: true
  strict-server: true
additional-imports:
  - { alias: ., package: nightpin.app/server/api }
compatibility:
  schema-merging-behavior: v1
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [IDs, URLs, JPEG]
