version: '2'
sql:
  - engine: postgresql
    schema: ../../migrations
    queries: queries
    gen:
      go:
        package: db
        out: .
        sql_package: pgx/v5
        emit_empty_slices: true
        emit_pointers_for_null_types: true
        output_db_file_name: db.gen.go
        output_models_file_name: models.gen.go
        output_copyfrom_file_name: copyfrom.gen.go
        output_batch_file_name: batch.gen.go
        output_files_suffix: .gen
        initialisms: [id, osm, url]
        rename: { ids: IDs, club_ids: ClubIDs, user_ids: UserIDs }
        overrides:
          - { db_type: uuid, go_type: github.com/google/uuid.UUID }
          - db_type: uuid
            nullable: true
            go_type: { import: github.com/google/uuid, type: UUID, pointer: true }
          - { db_type: timestamptz, go_type: time.Time }
          - db_type: timestamptz
            nullable: true
            go_type: { import: time, type: Time, pointer: true }
          - { db_type: date, go_type: time.Time }
          - { db_type: pg_catalog.int4, go_type: int }
          - { db_type: pg_catalog.int4, nullable: true, go_type: { type: int, pointer: true } }
          - column: '*.*genres*'
            go_type: { import: &api nightpin.app/server/api, type: Genre, slice: true }
          - column: '*.*dress_code*'
            go_type: { import: *api, type: DressCode, pointer: true }
          - column: clubs.hours
            go_type: { import: *api, type: OpeningHours, slice: true }
          - { column: clubs.status, go_type: { import: *api, type: ClubStatus } }
          - { column: claims.status, go_type: { import: *api, type: ClaimStatus } }
          - { column: events.kind, go_type: { import: *api, type: EventKind } }
          - { column: point_entries.action, go_type: { import: *api, type: PointAction } }
          - { column: reports.status, go_type: { import: *api, type: ReportStatus } }
          - { column: reports.target_type, go_type: { import: *api, type: ReportTargetType } }
