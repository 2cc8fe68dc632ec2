package: api
output: api/api.gen.go
generate:
  models: true
  std-http-server: true
  strict-server: true
compatibility:
  # allOf becomes struct embedding, so that one mapping function serves a summary and its detail.
  schema-merging-behavior: v1
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
