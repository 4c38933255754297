package: api
output: ../internal/api/api.gen.go
generate:
  models: true
  std-http-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  # No operation refers to the socket event schemas.
  skip-prune: true
  prefer-skip-optional-pointer-on-container-types: true
  # Downloads and the socket need the raw request and are registered as ordinary handlers.
  exclude-operation-ids: [getMedia, getDocumentFile, openSocket]
