version: '2'
sql:
  - engine: postgresql
    schema: migrations
    queries: internal/db/queries
    gen:
      go: &options
        package: db
        out: internal/db
        sql_package: pgx/v5
        emit_empty_slices: true
        emit_pointers_for_null_types: true
        omit_unused_structs: true
        initialisms: [id, url]
        rename:
          medium: MediaFile
          ids: IDs
          building_ids: BuildingIDs
          manager_ids: ManagerIDs
          occupancy_ids: OccupancyIDs
          recipient_ids: RecipientIDs
          record_ids: RecordIDs
          staff_building_ids: StaffBuildingIDs
          unit_ids: UnitIDs
          user_ids: UserIDs
        overrides:
          - { db_type: uuid, go_type: github.com/google/uuid.UUID }
          - db_type: uuid
            nullable: true
            go_type: { import: github.com/google/uuid, type: UUID, pointer: true }
          - { db_type: timestamptz, go_type: time.Time }
          - db_type: timestamptz
            nullable: true
            go_type: { import: time, type: Time, pointer: true }
          - db_type: date
            nullable: true
            go_type: { import: time, type: Time, pointer: true }
          - { db_type: pg_catalog.int4, go_type: int }
  # The board is the most frequent request. Its rows are returned as pointers, because growing a
  # slice of values would be a third of the memory that it allocates.
  - engine: postgresql
    schema: migrations
    queries: internal/db/board/board.sql
    gen:
      go:
        <<: *options
        package: board
        out: internal/db/board
        emit_result_struct_pointers: true
