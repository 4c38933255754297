openapi: 3.0.3
info:
  title: Foyer API
  version: 1.0.0
  description: Lists use keyset pagination. A repeated create request with the same clientId returns the first result. A record that the caller may not see is 404; a forbidden action on a visible record is 403. Lengths count code points.
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      tags: [operations]
      operationId: getLiveness
      summary: Report that the process is running
      security: []
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /readyz:
    get:
      tags: [operations]
      operationId: getReadiness
      summary: Report that PostgreSQL is reachable
      security: []
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /auth/invite/check:
    post:
      tags: [auth]
      operationId: checkInvitation
      summary: Describe what an invitation code grants
      security: []
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/InvitationCodeRequest' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/InvitationPreview' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /auth/register:
    post:
      tags: [auth]
      operationId: registerUser
      summary: Create an account with an invitation code
      security: []
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/RegisterRequest' } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /auth/login:
    post:
      tags: [auth]
      operationId: createSession
      summary: Sign in
      security: []
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/LoginRequest' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /auth/refresh:
    post:
      tags: [auth]
      operationId: refreshSession
      summary: Rotate the tokens; a refresh token is valid until its successor is used
      security: []
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/RefreshRequest' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /auth/logout:
    post:
      tags: [auth]
      operationId: revokeSession
      summary: Sign out
      security:
        - signOutAuth: []
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /me:
    get:
      tags: [auth]
      operationId: getCurrentUser
      summary: Get the signed-in user
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
    patch:
      tags: [account]
      operationId: updateProfile
      summary: Change the display name or language
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/UpdateProfileRequest' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /me/memberships:
    post:
      tags: [auth]
      operationId: redeemInvitation
      summary: Add a membership with an invitation code
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/InvitationCodeRequest' } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /me/password:
    post:
      tags: [account]
      operationId: changePassword
      summary: Change the password and end all other sessions
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ChangePasswordRequest' } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /me/email:
    post:
      tags: [account]
      operationId: changeEmail
      summary: Change the e-mail address
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ChangeEmailRequest' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /me/email/code:
    post:
      tags: [account]
      operationId: sendEmailConfirmation
      summary: Mail a confirmation code
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /me/email/confirm:
    post:
      tags: [account]
      operationId: confirmEmail
      summary: Confirm the e-mail address
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ConfirmEmailRequest' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /me/other-sessions:
    delete:
      tags: [account]
      operationId: revokeOtherSessions
      summary: Sign out all other devices
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /auth/password-reset:
    post:
      tags: [account]
      operationId: requestPasswordReset
      summary: Mail a reset code; the response is the same for an unknown address
      security: []
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/PasswordResetRequest' } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /auth/password-reset/confirm:
    post:
      tags: [account]
      operationId: confirmPasswordReset
      summary: Set a new password with a reset code
      security: []
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ConfirmPasswordResetRequest' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /me/export:
    get:
      tags: [privacy]
      operationId: exportUserData
      summary: Download everything stored about the signed-in user
      responses:
        '200':
          description: OK
          content: { application/zip: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /me/deletion:
    post:
      tags: [privacy]
      operationId: requestDeletion
      summary: Request erasure of the account and end all sessions
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/AccountDeletionRequest' } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /deletion-requests:
    get:
      tags: [privacy]
      operationId: listDeletionRequests
      summary: List the open deletion requests of the managed buildings
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/DeletionRequestPage' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /deletion-requests/{id}/process:
    post:
      tags: [privacy]
      operationId: processDeletionRequest
      summary: Erase an account now
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /media:
    post:
      tags: [media]
      operationId: uploadMedia
      summary: Upload a file; without kind, a JPEG is a photo and any other type a document
      parameters:
        - name: kind
          in: query
          schema: { $ref: '#/components/schemas/MediaKind' }
        - name: clientId
          in: query
          schema: { type: string, format: uuid }
        - name: fileName
          in: query
          schema: { type: string, minLength: 1, maxLength: 255, pattern: \S }
          description: Overrides the name in the form part, which React Native percent-encodes.
      requestBody: { $ref: '#/components/requestBodies/FileUpload' }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/MediaFile' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /media/{key}:
    get:
      tags: [media]
      operationId: getMedia
      summary: Download a file
      parameters:
        - { $ref: '#/components/parameters/Key' }
        - { name: thumbnail, in: query, schema: { type: boolean } }
      responses:
        '200':
          description: OK
          content: { '*/*': { schema: { type: string, format: binary } } }
        '206': { description: The requested range }
        '304': { description: Not modified }
        '416': { description: Range not satisfiable }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /buildings:
    get:
      tags: [buildings]
      operationId: listBuildings
      summary: List the user's buildings
      parameters:
        - { name: q, in: query, schema: { type: string, maxLength: 100 } }
        - name: managed
          in: query
          schema: { type: boolean }
          description: Only buildings in which the user is a property manager.
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/BuildingPage' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
    post:
      tags: [buildings]
      operationId: createBuilding
      summary: Create a building that the caller then manages
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CreateBuildingRequest' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/Building' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /buildings/import:
    post:
      tags: [buildings]
      operationId: importUnits
      summary: Import buildings and units from a CSV or xlsx file
      parameters:
        - name: timeZone
          in: query
          required: true
          schema: { type: string, minLength: 1, maxLength: 64, pattern: \S }
        - name: preview
          in: query
          schema: { type: boolean }
          description: Validate and count without saving.
      requestBody: { $ref: '#/components/requestBodies/FileUpload' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ImportResult' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /buildings/{id}:
    get:
      tags: [buildings]
      operationId: getBuilding
      summary: Get a building
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Building' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
    put:
      tags: [buildings]
      operationId: updateBuilding
      summary: Update a building
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/UpdateBuildingRequest' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Building' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
    delete:
      tags: [buildings]
      operationId: deleteBuilding
      summary: Delete a building that holds no records
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /buildings/{id}/units:
    get:
      tags: [buildings]
      operationId: listUnits
      summary: List units with their open occupancies
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { name: q, in: query, schema: { type: string, maxLength: 100 } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/UnitPage' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
    post:
      tags: [buildings]
      operationId: createUnit
      summary: Add a unit
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CreateUnitRequest' } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Unit' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /units/{id}:
    get:
      tags: [buildings]
      operationId: getUnit
      summary: Get a unit
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Unit' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
    put:
      tags: [buildings]
      operationId: updateUnit
      summary: Rename a unit
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/UpdateUnitRequest' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Unit' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
    delete:
      tags: [buildings]
      operationId: deleteUnit
      summary: Delete a unit that holds no records
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /buildings/{id}/invitations:
    get:
      tags: [buildings]
      operationId: listInvitations
      summary: List invitation codes
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - name: status
          in: query
          schema: { $ref: '#/components/schemas/InvitationStatus' }
        - { name: q, in: query, schema: { type: string, maxLength: 100 } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/InvitationPage' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
    post:
      tags: [buildings]
      operationId: createInvitation
      summary: Create an invitation code
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CreateInvitationRequest' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/Invitation' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /buildings/{id}/invitation-batches:
    post:
      tags: [buildings]
      operationId: createInvitationBatch
      summary: Create a code for every unit without members or an unused code
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            { schema: { $ref: '#/components/schemas/CreateInvitationBatchRequest' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/InvitationBatch' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /buildings/{id}/invitation-letters:
    get:
      tags: [buildings]
      operationId: getInvitationLetters
      summary: Render a page per unused code
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - name: locale
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Locale' }
        - name: batchId
          in: query
          schema: { type: string, format: uuid }
        - name: invitationId
          in: query
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: OK
          content: { application/pdf: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /invitations/{id}/revoke:
    post:
      tags: [buildings]
      operationId: revokeInvitation
      summary: Revoke a code
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Invitation' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /invitations/{id}/reissue:
    post:
      tags: [buildings]
      operationId: reissueInvitation
      summary: Replace a code with a new one
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ReissueInvitationRequest' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/Invitation' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /invitations/{id}/mail:
    post:
      tags: [buildings]
      operationId: mailInvitation
      summary: Send a code by e-mail
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/MailInvitationRequest' } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /buildings/{id}/members:
    get:
      tags: [buildings]
      operationId: listMembers
      summary: List memberships
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - name: role
          in: query
          schema: { $ref: '#/components/schemas/Role' }
        - { name: q, in: query, schema: { type: string, maxLength: 100 } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/MemberPage' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
    post:
      tags: [buildings]
      operationId: assignStaff
      summary: Assign staff of another managed building
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/AssignStaffRequest' } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Member' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /memberships/{id}:
    get:
      tags: [buildings]
      operationId: getMember
      summary: Get a membership
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Member' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
    delete:
      tags: [buildings]
      operationId: removeMember
      summary: Remove a membership
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /occupancies/{id}/move-out:
    post:
      tags: [buildings]
      operationId: recordMoveOut
      summary: End an occupancy and remove its members
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /notices:
    get:
      tags: [notices]
      operationId: listNotices
      summary: List notices, pinned first, then newest
      parameters:
        - name: buildingId
          in: query
          required: true
          schema: { type: string, format: uuid }
        - name: type
          in: query
          schema: { $ref: '#/components/schemas/NoticeType' }
        - { name: q, in: query, schema: { type: string, maxLength: 100 } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/NoticePage' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
    post:
      tags: [notices]
      operationId: createNotice
      summary: Publish or schedule a notice
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CreateNoticeRequest' } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Notice' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /notices/summary:
    get:
      tags: [notices]
      operationId: getBoardSummary
      summary: Get the unread count and the next appointment
      parameters:
        - name: buildingId
          in: query
          required: true
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/BoardSummary' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /appointments:
    get:
      tags: [notices]
      operationId: listAppointments
      summary: List appointments that have not ended, soonest first
      parameters:
        - name: buildingId
          in: query
          required: true
          schema: { type: string, format: uuid }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/NoticePage' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /notices/{id}:
    get:
      tags: [notices]
      operationId: getNotice
      summary: Get a notice
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Notice' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
    put:
      tags: [notices]
      operationId: updateNotice
      summary: Edit a notice
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/UpdateNoticeRequest' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Notice' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
    delete:
      tags: [notices]
      operationId: deleteNotice
      summary: Delete a notice
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /notices/{id}/read:
    post:
      tags: [notices]
      operationId: markNoticeRead
      summary: Mark a notice read
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /notices/{id}/reach:
    get:
      tags: [notices]
      operationId: getNoticeReach
      summary: Count the units that have read a notice
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/NoticeReach' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /notices/{id}/reminder:
    post:
      tags: [notices]
      operationId: remindUnreadMembers
      summary: Remind the unread units, once
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/NoticeReach' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /notices/{id}/pdf:
    get:
      tags: [notices]
      operationId: getNoticePdf
      summary: Render a notice for printing
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/pdf: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /reports:
    get:
      tags: [reports]
      operationId: listReports
      summary: List own reports and, for staff, those of their buildings; open urgent ones first
      parameters:
        - name: buildingId
          in: query
          schema: { type: string, format: uuid }
        - name: status
          in: query
          schema: { $ref: '#/components/schemas/ReportStatus' }
        - { name: open, in: query, schema: { type: boolean } }
        - { name: urgent, in: query, schema: { type: boolean } }
        - { name: assignedToMe, in: query, schema: { type: boolean } }
        - { name: q, in: query, schema: { type: string, maxLength: 100 } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ReportPage' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
    post:
      tags: [reports]
      operationId: createReport
      summary: Submit a damage report
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CreateReportRequest' } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Report' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /reports/counts:
    get:
      tags: [reports]
      operationId: getReportCounts
      summary: Count open reports for the staff tiles
      parameters:
        - name: buildingId
          in: query
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ReportCounts' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /reports/{id}:
    get:
      tags: [reports]
      operationId: getReport
      summary: Get a report
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Report' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /reports/{id}/status:
    post:
      tags: [reports]
      operationId: changeReportStatus
      summary: Change the status; 409 when it is no longer expectedStatus
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ChangeReportStatusRequest' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Report' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /reports/{id}/assignee:
    put:
      tags: [reports]
      operationId: assignReport
      summary: Assign a building manager
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/AssignReportRequest' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Report' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /reports/{id}/visit:
    put:
      tags: [reports]
      operationId: scheduleVisit
      summary: Set or clear the visit time
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ScheduleVisitRequest' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Report' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /reports/{id}/comments:
    get:
      tags: [reports]
      operationId: listReportComments
      summary: List comments, oldest first
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ReportCommentPage' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
    post:
      tags: [reports]
      operationId: createReportComment
      summary: Add a comment
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CreateReportCommentRequest' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/ReportComment' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /reports/{id}/share:
    put:
      tags: [reports]
      operationId: shareReport
      summary: Show a common-area report on the board
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ShareReportRequest' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Report' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
    delete:
      tags: [reports]
      operationId: unshareReport
      summary: Take a report off the board
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Report' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /reports/{id}/duplicate:
    post:
      tags: [reports]
      operationId: closeDuplicateReport
      summary: Reject a duplicate and subscribe its reporter to the shared report
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CloseDuplicateRequest' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Report' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /reports/{id}/feedback:
    post:
      tags: [reports]
      operationId: submitReportFeedback
      summary: Confirm the repair, or create a follow-up report
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ReportFeedbackRequest' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Report' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /reports/{id}/pdf:
    get:
      tags: [reports]
      operationId: getReportPdf
      summary: Render a report without its internal comments
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/pdf: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /shared-reports:
    get:
      tags: [reports]
      operationId: listSharedReports
      summary: List open shared reports
      parameters:
        - name: buildingId
          in: query
          required: true
          schema: { type: string, format: uuid }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/SharedReportPage' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /shared-reports/{id}:
    get:
      tags: [reports]
      operationId: getSharedReport
      summary: Get a shared report
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/SharedReport' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /shared-reports/{id}/subscription:
    put:
      tags: [reports]
      operationId: subscribeToReport
      summary: Subscribe to a shared report
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/SharedReport' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
    delete:
      tags: [reports]
      operationId: unsubscribeFromReport
      summary: Unsubscribe from a shared report
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/SharedReport' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /notifications:
    get:
      tags: [notifications]
      operationId: listNotifications
      summary: List the inbox, newest first
      parameters:
        - { name: unread, in: query, schema: { type: boolean } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/NotificationPage' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /notifications/read:
    post:
      tags: [notifications]
      operationId: markNotificationsRead
      summary: Mark notifications read
      requestBody:
        required: true
        content:
          application/json:
            { schema: { $ref: '#/components/schemas/MarkNotificationsReadRequest' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/UnreadCounts' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /notifications/test:
    post:
      tags: [notifications]
      operationId: sendTestNotification
      summary: Send a test notification to the caller
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /me/counts:
    get:
      tags: [notifications]
      operationId: getUnreadCounts
      summary: Get the bell, tab, drawer and app icon counts
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/UnreadCounts' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /me/notification-settings:
    get:
      tags: [notifications]
      operationId: getNotificationSettings
      summary: Get the notification settings
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/NotificationSettings' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
    put:
      tags: [notifications]
      operationId: updateNotificationSettings
      summary: Replace the notification settings
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/NotificationSettings' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/NotificationSettings' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /me/device:
    put:
      tags: [notifications]
      operationId: registerDevice
      summary: Bind a push token to the session
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/RegisterDeviceRequest' } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ProblemResponse' }
    delete:
      tags: [notifications]
      operationId: unregisterDevice
      summary: Remove the session's push token
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /listings:
    get:
      tags: [listings]
      operationId: listListings
      summary: List open listings, newest first
      parameters:
        - name: buildingId
          in: query
          schema: { type: string, format: uuid }
        - name: kind
          in: query
          schema: { $ref: '#/components/schemas/ListingKind' }
        - name: category
          in: query
          schema: { $ref: '#/components/schemas/ListingCategory' }
        - name: mine
          in: query
          schema: { type: boolean }
          description: Own listings in any status.
        - { name: q, in: query, schema: { type: string, maxLength: 100 } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ListingPage' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
    post:
      tags: [listings]
      operationId: createListing
      summary: Post a listing
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CreateListingRequest' } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Listing' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /listings/{id}:
    get:
      tags: [listings]
      operationId: getListing
      summary: Get a listing
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Listing' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
    put:
      tags: [listings]
      operationId: updateListing
      summary: Edit a listing
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/UpdateListingRequest' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Listing' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
    delete:
      tags: [listings]
      operationId: deleteListing
      summary: Delete a listing
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /listings/{id}/reservation:
    put:
      tags: [listings]
      operationId: reserveListing
      summary: Set or clear the reserved flag
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ReserveListingRequest' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Listing' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /listings/{id}/close:
    post:
      tags: [listings]
      operationId: closeListing
      summary: Close a listing
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Listing' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /listings/{id}/reopen:
    post:
      tags: [listings]
      operationId: reopenListing
      summary: Reopen a closed listing, once
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Listing' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /listings/{id}/remove:
    post:
      tags: [listings]
      operationId: removeListing
      summary: Remove a listing as a property manager
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/RemoveListingRequest' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Listing' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /listing-subscriptions:
    get:
      tags: [listings]
      operationId: listListingSubscriptions
      summary: List followed kinds and categories
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ListingSubscriptionList' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
    put:
      tags: [listings]
      operationId: setListingSubscription
      summary: Follow or unfollow a kind and category
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SetListingSubscriptionRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ListingSubscriptionList' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /flags:
    get:
      tags: [moderation]
      operationId: listFlags
      summary: List the open flags of the managed buildings
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/FlagPage' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
    post:
      tags: [moderation]
      operationId: createFlag
      summary: Flag a listing, a message or a member
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CreateFlagRequest' } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /flags/{id}/dismiss:
    post:
      tags: [moderation]
      operationId: dismissFlag
      summary: Close a flag without removing anything
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /flags/{id}/remove-message:
    post:
      tags: [moderation]
      operationId: removeFlaggedMessage
      summary: Remove the flagged message and close the flag
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /articles:
    get:
      tags: [articles]
      operationId: listArticles
      summary: List published articles, newest first
      parameters:
        - name: audience
          in: query
          schema: { $ref: '#/components/schemas/ArticleAudience' }
        - name: topic
          in: query
          schema: { $ref: '#/components/schemas/ArticleTopic' }
        - { name: saved, in: query, schema: { type: boolean } }
        - { name: q, in: query, schema: { type: string, maxLength: 100 } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ArticlePage' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
    post:
      tags: [articles]
      operationId: createArticle
      summary: Create an article
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CreateArticleRequest' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/ManagedArticle' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /articles/offline:
    get:
      tags: [articles]
      operationId: listOfflineArticles
      summary: List the newest 20, the saved and the damage-related articles with their bodies
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/OfflineArticlePage' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /articles/{id}:
    get:
      tags: [articles]
      operationId: getArticle
      summary: Get an article
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Article' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
    put:
      tags: [articles]
      operationId: updateArticle
      summary: Edit, schedule, publish or unpublish an article
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/UpdateArticleRequest' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ManagedArticle' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
    delete:
      tags: [articles]
      operationId: deleteArticle
      summary: Delete an article
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /articles/{id}/read:
    post:
      tags: [articles]
      operationId: markArticleRead
      summary: Mark an article read
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /articles/{id}/bookmark:
    put:
      tags: [articles]
      operationId: saveArticle
      summary: Save an article
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ProblemResponse' }
    delete:
      tags: [articles]
      operationId: unsaveArticle
      summary: Remove an article from Saved
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /managed-articles:
    get:
      tags: [articles]
      operationId: listManagedArticles
      summary: List articles for editing
      parameters:
        - name: status
          in: query
          required: true
          schema: { $ref: '#/components/schemas/ArticleStatus' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ManagedArticlePage' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /managed-articles/{id}:
    get:
      tags: [articles]
      operationId: getManagedArticle
      summary: Get an article with all translations
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ManagedArticle' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /article-templates:
    get:
      tags: [articles]
      operationId: listArticleTemplates
      summary: List the built-in templates
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ArticleTemplateList' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /recipients:
    get:
      tags: [chat]
      operationId: listRecipients
      summary: List the members who share a building with the caller
      parameters:
        - { name: q, in: query, schema: { type: string, maxLength: 100 } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/RecipientPage' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /conversations:
    get:
      tags: [chat]
      operationId: listConversations
      summary: List conversations, most recent first
      parameters:
        - name: q
          in: query
          schema: { type: string, maxLength: 100 }
          description: Matches the name of the other member.
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ConversationPage' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
    post:
      tags: [chat]
      operationId: createConversation
      summary: Get or create the conversation with a member
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CreateConversationRequest' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Conversation' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /conversations/{id}:
    get:
      tags: [chat]
      operationId: getConversation
      summary: Get a conversation
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Conversation' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /conversations/{id}/messages:
    get:
      tags: [chat]
      operationId: listMessages
      summary: List messages, newest first
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - name: afterSequence
          in: query
          schema: { type: integer, format: int64 }
          description: 'Catch-up: later messages only, oldest first.'
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/MessagePage' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
    post:
      tags: [chat]
      operationId: createMessage
      summary: Send a message without the socket
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CreateMessageRequest' } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Message' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /blocks:
    get:
      tags: [chat]
      operationId: listBlockedUsers
      summary: List blocked members
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/PersonPage' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /blocks/{id}:
    put:
      tags: [chat]
      operationId: blockUser
      summary: Block a member
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ProblemResponse' }
    delete:
      tags: [chat]
      operationId: unblockUser
      summary: Unblock a member
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /documents:
    get:
      tags: [documents]
      operationId: listDocuments
      summary: List documents, newest first
      parameters:
        - name: buildingId
          in: query
          required: true
          schema: { type: string, format: uuid }
        - name: folder
          in: query
          schema: { $ref: '#/components/schemas/DocumentFolder' }
        - { name: q, in: query, schema: { type: string, maxLength: 100 } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/DocumentPage' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
    post:
      tags: [documents]
      operationId: createDocument
      summary: Publish an uploaded file
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CreateDocumentRequest' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/Document' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /documents/overview:
    get:
      tags: [documents]
      operationId: getDocumentOverview
      summary: Get the folder counts and the recently opened documents
      parameters:
        - name: buildingId
          in: query
          required: true
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/DocumentOverview' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /documents/audience-preview:
    post:
      tags: [documents]
      operationId: previewDocumentAudience
      summary: Name who would see a document
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/AudiencePreviewRequest' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/AudiencePreview' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /documents/{id}:
    get:
      tags: [documents]
      operationId: getDocument
      summary: Get a document
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Document' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
    patch:
      tags: [documents]
      operationId: updateDocument
      summary: Rename, move or replace a document
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/UpdateDocumentRequest' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Document' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
    delete:
      tags: [documents]
      operationId: deleteDocument
      summary: Delete a document
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /documents/{id}/opened:
    post:
      tags: [documents]
      operationId: markDocumentOpened
      summary: Record that the caller opened a document
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /documents/{id}/file:
    get:
      tags: [documents]
      operationId: getDocumentFile
      summary: Download the file; supports ETag and Range
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { '*/*': { schema: { type: string, format: binary } } }
        '206': { description: The requested range }
        '304': { description: Not modified }
        '416': { description: Range not satisfiable }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /media/readable:
    post:
      tags: [media]
      operationId: filterReadableMedia
      summary: Return those of the given keys that the caller may still read
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MediaKeys' } } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/MediaKeys' } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /ws:
    get:
      tags: [realtime]
      operationId: openSocket
      summary: Open the WebSocket with the subprotocols "bearer" and the access token
      responses:
        '101': { description: Switching protocols }
        default: { $ref: '#/components/responses/ProblemResponse' }
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
    signOutAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
      description: An access token that may have expired, so that an offline sign-out can be sent later.
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    Key:
      name: key
      in: path
      required: true
      schema: { type: string, format: uuid }
    Cursor:
      name: cursor
      in: query
      schema: { type: string, maxLength: 2000 }
    Limit:
      name: limit
      in: query
      description: Defaults to 20.
      schema: { type: integer, minimum: 1, maximum: 100 }
  requestBodies:
    FileUpload:
      required: true
      content:
        multipart/form-data:
          schema:
            type: object
            required: [file]
            properties: { file: { type: string, format: binary } }
  responses:
    ProblemResponse:
      description: The request was refused or failed
      content:
        application/problem+json: { schema: { $ref: '#/components/schemas/Problem' } }
  schemas:
    Problem:
      type: object
      description: RFC 9457 problem document.
      required: [title, status, detail, reason]
      properties:
        title: { type: string }
        status: { type: integer }
        detail: { type: string }
        reason:
          type: string
          description: Stable identifier that the app translates.
        limit: { type: integer, format: int64, description: The exceeded limit. }
        errors: { type: array, items: { $ref: '#/components/schemas/FieldError' } }
    FieldError:
      type: object
      required: [field, reason]
      properties:
        field: { type: string }
        reason: { type: string }
        limit: { type: integer, format: int64 }
    Role:
      type: string
      enum: [resident, owner, building_manager, property_manager]
    Locale:
      type: string
      enum: [en, de]
    UnitRole:
      type: string
      enum: [resident, owner]
    RecordType:
      type: string
      description: A kind of record that a file or a notification can refer to.
      enum:
        [
          building,
          notice,
          report,
          report_comment,
          shared_report,
          listing,
          article,
          conversation,
          message,
          document,
          flag,
          deletion_request,
          account,
        ]
    Person:
      type: object
      description: A member as others see them. Omitted from a record once the account is deleted.
      required: [id, displayName]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        role: { $ref: '#/components/schemas/Role' }
    Health:
      type: object
      required: [status]
      properties: { status: { type: string } }
    InvitationCodeRequest:
      type: object
      required: [code]
      properties: { code: { type: string, minLength: 1, maxLength: 32, pattern: \S } }
    InvitationPreview:
      type: object
      required: [buildingId, buildingName, street, unitLabel, role, houseRules]
      properties:
        buildingId: { type: string, format: uuid }
        buildingName: { type: string }
        street: { type: string }
        unitLabel: { type: string, nullable: true }
        role: { $ref: '#/components/schemas/Role' }
        houseRules: { type: string }
    RegisterRequest:
      type: object
      required: [code, email, password, displayName, acceptedHouseRules]
      properties:
        code: { type: string, minLength: 1, maxLength: 32, pattern: \S }
        email: { type: string, minLength: 3, maxLength: 254, pattern: \S }
        password:
          type: string
          minLength: 10
          maxLength: 72
          description: At most 72 bytes in UTF-8.
        displayName: { type: string, minLength: 1, maxLength: 60, pattern: \S }
        acceptedHouseRules: { type: boolean }
        locale: { $ref: '#/components/schemas/Locale' }
    LoginRequest:
      type: object
      required: [email, password]
      properties:
        email: { type: string, minLength: 3, maxLength: 254, pattern: \S }
        password: { type: string, minLength: 1, maxLength: 200 }
    RefreshRequest:
      type: object
      required: [refreshToken]
      properties:
        refreshToken: { type: string, minLength: 1, maxLength: 1000, pattern: \S }
    Membership:
      type: object
      required:
        [id, buildingId, buildingName, street, timeZone, buildingPhotoKey, role, unitId, unitLabel]
      properties:
        id: { type: string, format: uuid }
        buildingId: { type: string, format: uuid }
        buildingName: { type: string }
        street: { type: string }
        timeZone: { type: string }
        buildingPhotoKey: { type: string, format: uuid, nullable: true }
        role: { $ref: '#/components/schemas/Role' }
        unitId: { type: string, format: uuid, nullable: true }
        unitLabel: { type: string, nullable: true }
    User:
      type: object
      required: [id, displayName, email, emailConfirmed, locale, memberships, createdAt]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        email: { type: string }
        emailConfirmed: { type: boolean }
        locale: { $ref: '#/components/schemas/Locale' }
        memberships: { type: array, items: { $ref: '#/components/schemas/Membership' } }
        createdAt: { type: string, format: date-time }
    Session:
      type: object
      required: [accessToken, refreshToken, user]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
        user: { $ref: '#/components/schemas/User' }
    UpdateProfileRequest:
      type: object
      properties:
        displayName: { type: string, minLength: 1, maxLength: 60, pattern: \S }
        locale: { $ref: '#/components/schemas/Locale' }
    ChangePasswordRequest:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { type: string, minLength: 1, maxLength: 200 }
        newPassword:
          type: string
          minLength: 10
          maxLength: 72
          description: At most 72 bytes in UTF-8.
    ChangeEmailRequest:
      type: object
      required: [currentPassword, email]
      properties:
        currentPassword: { type: string, minLength: 1, maxLength: 200 }
        email: { type: string, minLength: 3, maxLength: 254, pattern: \S }
    ConfirmEmailRequest:
      type: object
      required: [code]
      properties: { code: { type: string, minLength: 1, maxLength: 32, pattern: \S } }
    PasswordResetRequest:
      type: object
      required: [email]
      properties: { email: { type: string, minLength: 3, maxLength: 254, pattern: \S } }
    ConfirmPasswordResetRequest:
      type: object
      required: [email, code, newPassword]
      properties:
        email: { type: string, minLength: 3, maxLength: 254, pattern: \S }
        code: { type: string, minLength: 1, maxLength: 32, pattern: \S }
        newPassword:
          type: string
          minLength: 10
          maxLength: 72
          description: At most 72 bytes in UTF-8.
        invitationCode:
          type: string
          minLength: 1
          maxLength: 32
          pattern: \S
          description: Required when the address was never confirmed.
    AccountDeletionRequest:
      type: object
      required: [password]
      properties: { password: { type: string, minLength: 1, maxLength: 200 } }
    DeletionRequest:
      type: object
      required: [id, displayName, email, buildingNames, requestedAt, dueAt]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        email: { type: string }
        buildingNames: { type: array, items: { type: string } }
        requestedAt: { type: string, format: date-time }
        dueAt: { type: string, format: date-time }
    DeletionRequestPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/DeletionRequest' } }
        nextCursor: { type: string, nullable: true }
    MediaKind:
      type: string
      enum: [photo, document]
    MediaFile:
      type: object
      required: [key, kind, fileName, mimeType, sizeBytes]
      properties:
        key: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/MediaKind' }
        fileName: { type: string }
        mimeType: { type: string }
        sizeBytes: { type: integer, format: int64 }
    ContactKind:
      type: string
      enum: [office, emergency]
    Contact:
      type: object
      required: [kind, name, phone, email, note]
      properties:
        kind: { $ref: '#/components/schemas/ContactKind' }
        name: { type: string, minLength: 1, maxLength: 80, pattern: \S }
        phone: { type: string, maxLength: 40 }
        email: { type: string, maxLength: 254 }
        note: { type: string, maxLength: 120 }
    BuildingStats:
      type: object
      description: Present for property managers only.
      required: [unitCount, joinedUnitCount, openReportCount, unusedCodeCount]
      properties:
        unitCount: { type: integer }
        joinedUnitCount: { type: integer }
        openReportCount: { type: integer }
        unusedCodeCount: { type: integer }
    Building:
      type: object
      required:
        [
          id,
          name,
          street,
          timeZone,
          photoKey,
          houseRules,
          contacts,
          emergencyInstructions,
          managerIds,
        ]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        street: { type: string }
        timeZone: { type: string }
        photoKey: { type: string, format: uuid, nullable: true }
        houseRules: { type: string }
        contacts: { type: array, items: { $ref: '#/components/schemas/Contact' } }
        emergencyInstructions: { type: string }
        managerIds: { type: array, items: { type: string, format: uuid } }
        stats: { $ref: '#/components/schemas/BuildingStats' }
    BuildingSummary:
      type: object
      required: [id, name, street, timeZone, photoKey]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        street: { type: string }
        timeZone: { type: string }
        photoKey: { type: string, format: uuid, nullable: true }
        stats: { $ref: '#/components/schemas/BuildingStats' }
    BuildingPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/BuildingSummary' } }
        nextCursor: { type: string, nullable: true }
        totals:
          allOf: [{ $ref: '#/components/schemas/BuildingStats' }]
          description: The sum over all managed buildings, on the first page with managed and without q.
    CreateBuildingRequest:
      type: object
      required: [name, street, timeZone]
      properties:
        clientId: { type: string, format: uuid }
        name: { type: string, minLength: 1, maxLength: 100, pattern: \S }
        street: { type: string, minLength: 1, maxLength: 200, pattern: \S }
        timeZone: { type: string, minLength: 1, maxLength: 64, pattern: \S }
        photoKey: { type: string, format: uuid, nullable: true }
        houseRules: { type: string, maxLength: 20000 }
        contacts:
          type: array
          items: { $ref: '#/components/schemas/Contact' }
          maxItems: 20
          uniqueItems: true
        emergencyInstructions: { type: string, maxLength: 2000 }
    UpdateBuildingRequest:
      type: object
      required: [name, street, timeZone]
      properties:
        name: { type: string, minLength: 1, maxLength: 100, pattern: \S }
        street: { type: string, minLength: 1, maxLength: 200, pattern: \S }
        timeZone: { type: string, minLength: 1, maxLength: 64, pattern: \S }
        photoKey: { type: string, format: uuid, nullable: true }
        houseRules: { type: string, maxLength: 20000 }
        contacts:
          type: array
          items: { $ref: '#/components/schemas/Contact' }
          maxItems: 20
          uniqueItems: true
        emergencyInstructions: { type: string, maxLength: 2000 }
    Occupancy:
      type: object
      description: One household's tenancy, or one ownership, of a unit.
      required: [id, role, members, unusedCodeCount, startedAt]
      properties:
        id: { type: string, format: uuid }
        role: { $ref: '#/components/schemas/UnitRole' }
        members: { type: array, items: { $ref: '#/components/schemas/Person' } }
        unusedCodeCount: { type: integer }
        startedAt: { type: string, format: date-time }
    Unit:
      type: object
      required: [id, buildingId, label, occupancies]
      properties:
        id: { type: string, format: uuid }
        buildingId: { type: string, format: uuid }
        label: { type: string }
        occupancies:
          type: array
          items: { $ref: '#/components/schemas/Occupancy' }
          description: Open occupancies only.
    UnitPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Unit' } }
        nextCursor: { type: string, nullable: true }
    CreateUnitRequest:
      type: object
      required: [label]
      properties:
        clientId: { type: string, format: uuid }
        label: { type: string, minLength: 1, maxLength: 60, pattern: \S }
    UpdateUnitRequest:
      type: object
      required: [label]
      properties: { label: { type: string, minLength: 1, maxLength: 60, pattern: \S } }
    InvitationStatus:
      type: string
      enum: [unused, used, expired, revoked]
    Invitation:
      type: object
      required:
        [
          id,
          code,
          url,
          buildingId,
          unitId,
          unitLabel,
          role,
          status,
          usedBy,
          usedByName,
          revoked,
          expiresAt,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        code: { type: string }
        url: { type: string }
        buildingId: { type: string, format: uuid }
        unitId: { type: string, format: uuid, nullable: true }
        unitLabel: { type: string, nullable: true }
        role: { $ref: '#/components/schemas/Role' }
        status: { $ref: '#/components/schemas/InvitationStatus' }
        usedBy: { type: string, format: uuid, nullable: true }
        usedByName: { type: string, nullable: true }
        revoked: { type: boolean }
        expiresAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
    InvitationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Invitation' } }
        nextCursor: { type: string, nullable: true }
    CreateInvitationRequest:
      type: object
      required: [role]
      properties:
        clientId: { type: string, format: uuid }
        role: { $ref: '#/components/schemas/Role' }
        unitId: { type: string, format: uuid, nullable: true }
        newOccupancy:
          type: boolean
          description: Required when the unit has an open occupancy of the role.
        expiresInDays:
          type: integer
          minimum: 1
          maximum: 365
          description: Defaults to 30.
    CreateInvitationBatchRequest:
      type: object
      required: [clientId, role]
      properties:
        clientId: { type: string, format: uuid }
        role: { $ref: '#/components/schemas/UnitRole' }
        expiresInDays:
          type: integer
          minimum: 1
          maximum: 365
          description: Defaults to 30.
    InvitationBatch:
      type: object
      required: [id, createdCount, skippedCount]
      properties:
        id: { type: string, format: uuid }
        createdCount: { type: integer }
        skippedCount: { type: integer }
    ReissueInvitationRequest:
      type: object
      required: [clientId]
      properties:
        clientId: { type: string, format: uuid }
        expiresInDays:
          type: integer
          minimum: 1
          maximum: 365
          description: Defaults to 30.
    MailInvitationRequest:
      type: object
      required: [email, locale]
      properties:
        email: { type: string, minLength: 3, maxLength: 254, pattern: \S }
        locale: { $ref: '#/components/schemas/Locale' }
    Member:
      type: object
      required: [id, userId, buildingId, displayName, role]
      properties:
        id: { type: string, format: uuid, description: The membership id. }
        userId: { type: string, format: uuid }
        buildingId: { type: string, format: uuid }
        displayName: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        unitId: { type: string, format: uuid, description: Staff only. }
        unitLabel: { type: string, description: Staff only. }
        occupancyId: { type: string, format: uuid, description: Property managers only. }
        email: { type: string, description: Property managers only. }
        joinedAt:
          type: string
          format: date-time
          description: Property managers only.
        assignedBuildingIds:
          type: array
          items: { type: string, format: uuid }
          description: The caller's managed buildings in which this user has this staff role. Not in lists.
    MemberPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Member' } }
        nextCursor: { type: string, nullable: true }
    AssignStaffRequest:
      type: object
      required: [userId, role]
      properties:
        userId: { type: string, format: uuid }
        role: { $ref: '#/components/schemas/Role' }
    ImportedBuilding:
      type: object
      required: [name, street, isNew, unitCount, newUnitCount, sampleUnitLabels]
      properties:
        name: { type: string }
        street: { type: string }
        isNew: { type: boolean }
        unitCount: { type: integer }
        newUnitCount: { type: integer }
        sampleUnitLabels: { type: array, items: { type: string } }
    ImportError:
      type: object
      required: [row, column, reason]
      properties:
        row: { type: integer }
        column: { type: string }
        reason: { type: string }
        limit: { type: integer }
    ImportResult:
      type: object
      required: [saved, buildingCount, newBuildingCount, unitCount, newUnitCount, buildings, errors]
      properties:
        saved: { type: boolean }
        buildingCount: { type: integer }
        newBuildingCount: { type: integer }
        unitCount: { type: integer }
        newUnitCount: { type: integer }
        buildings: { type: array, items: { $ref: '#/components/schemas/ImportedBuilding' } }
        errors:
          type: array
          items: { $ref: '#/components/schemas/ImportError' }
          description: Nothing is saved unless this is empty.
    NoticeType:
      type: string
      enum: [announcement, appointment, document, change]
    NoticeAudience:
      type: string
      enum: [all, owners]
    Notice:
      type: object
      required:
        [
          id,
          buildingId,
          authorId,
          type,
          title,
          body,
          audience,
          pinned,
          startsAt,
          endsAt,
          attachmentIds,
          attachments,
          read,
          scheduled,
          publishedAt,
          editedAt,
          createdAt,
          updatedAt,
        ]
      properties:
        id: { type: string, format: uuid }
        buildingId: { type: string, format: uuid }
        authorId: { type: string, format: uuid, nullable: true }
        author: { $ref: '#/components/schemas/Person' }
        type: { $ref: '#/components/schemas/NoticeType' }
        title: { type: string }
        body: { type: string }
        audience: { $ref: '#/components/schemas/NoticeAudience' }
        pinned: { type: boolean }
        startsAt: { type: string, format: date-time, nullable: true }
        endsAt: { type: string, format: date-time, nullable: true }
        attachmentIds: { type: array, items: { type: string, format: uuid } }
        attachments: { type: array, items: { $ref: '#/components/schemas/MediaFile' } }
        read: { type: boolean }
        scheduled:
          type: boolean
          description: True until publishedAt; only staff see a scheduled notice.
        publishedAt: { type: string, format: date-time }
        editedAt: { type: string, format: date-time, nullable: true }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
    NoticePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notice' } }
        nextCursor: { type: string, nullable: true }
    CreateNoticeRequest:
      type: object
      required: [clientId, buildingId, type, title, body, audience]
      properties:
        clientId: { type: string, format: uuid }
        buildingId: { type: string, format: uuid }
        additionalBuildingIds:
          type: array
          items: { type: string, format: uuid }
          maxItems: 500
          uniqueItems: true
          description: Each gets its own copy.
        type: { $ref: '#/components/schemas/NoticeType' }
        title: { type: string, minLength: 1, maxLength: 120, pattern: \S }
        body: { type: string, maxLength: 5000 }
        audience: { $ref: '#/components/schemas/NoticeAudience' }
        pinned: { type: boolean }
        startsAt: { type: string, format: date-time, nullable: true }
        endsAt: { type: string, format: date-time, nullable: true }
        attachmentIds:
          type: array
          items: { type: string, format: uuid }
          maxItems: 10
          uniqueItems: true
        publishedAt:
          type: string
          format: date-time
          nullable: true
          description: A future time schedules the notice.
    UpdateNoticeRequest:
      type: object
      required: [type, title, body, audience]
      properties:
        type: { $ref: '#/components/schemas/NoticeType' }
        title: { type: string, minLength: 1, maxLength: 120, pattern: \S }
        body: { type: string, maxLength: 5000 }
        audience: { $ref: '#/components/schemas/NoticeAudience' }
        pinned: { type: boolean }
        startsAt: { type: string, format: date-time, nullable: true }
        endsAt: { type: string, format: date-time, nullable: true }
        attachmentIds:
          type: array
          items: { type: string, format: uuid }
          maxItems: 10
          uniqueItems: true
        publishedAt:
          type: string
          format: date-time
          nullable: true
          description: A future time schedules the notice.
    BoardSummary:
      type: object
      required: [unreadCount]
      properties:
        unreadCount: { type: integer }
        nextAppointment: { $ref: '#/components/schemas/Notice' }
    NoticeReach:
      type: object
      required: [readUnitCount, unreadUnitCount, unitsWithoutApp, remindedAt]
      properties:
        readUnitCount: { type: integer }
        unreadUnitCount: { type: integer }
        unitsWithoutApp:
          type: array
          items: { type: string }
          description: Labels of the units in which no addressee has an account.
        remindedAt: { type: string, format: date-time, nullable: true }
    ReportCategory:
      type: string
      enum: [water, heating, electrical, doors_locks, elevator, common_area, other]
    ReportStatus:
      type: string
      enum: [submitted, acknowledged, in_progress, resolved, rejected]
    ReportSummary:
      type: object
      required:
        [
          id,
          clientId,
          number,
          buildingId,
          reporterId,
          category,
          location,
          unitId,
          description,
          photoKeys,
          urgent,
          status,
          assigneeId,
          sharedTitle,
          affectedCount,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        clientId: { type: string, format: uuid }
        number: { type: integer, format: int64 }
        buildingId: { type: string, format: uuid }
        reporterId: { type: string, format: uuid, nullable: true }
        category: { $ref: '#/components/schemas/ReportCategory' }
        location: { type: string }
        unitId:
          type: string
          format: uuid
          nullable: true
          description: Null for a common area.
        description: { type: string }
        photoKeys: { type: array, items: { type: string, format: uuid } }
        urgent: { type: boolean }
        status: { $ref: '#/components/schemas/ReportStatus' }
        assigneeId: { type: string, format: uuid, nullable: true }
        sharedTitle: { type: string, nullable: true }
        affectedCount: { type: integer }
        createdAt: { type: string, format: date-time }
    ReportPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ReportSummary' } }
        nextCursor: { type: string, nullable: true }
    ReportHistoryEntry:
      type: object
      required: [status, byId, at, note]
      properties:
        status: { $ref: '#/components/schemas/ReportStatus' }
        byId: { type: string, format: uuid, nullable: true }
        by: { $ref: '#/components/schemas/Person' }
        at: { type: string, format: date-time }
        note: { type: string }
    ReportComment:
      type: object
      required: [id, clientId, reportId, authorId, text, photoKeys, internal, createdAt]
      properties:
        id: { type: string, format: uuid }
        clientId: { type: string, format: uuid }
        reportId: { type: string, format: uuid }
        authorId: { type: string, format: uuid, nullable: true }
        author: { $ref: '#/components/schemas/Person' }
        text: { type: string }
        photoKeys: { type: array, items: { type: string, format: uuid } }
        internal: { type: boolean }
        createdAt: { type: string, format: date-time }
    ReportCommentPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ReportComment' } }
        nextCursor: { type: string, nullable: true }
    ReportLink:
      type: object
      required: [id, number]
      properties:
        id: { type: string, format: uuid }
        number: { type: integer, format: int64 }
    Report:
      type: object
      required:
        [
          id,
          clientId,
          number,
          buildingId,
          reporterId,
          category,
          location,
          unitId,
          description,
          photoKeys,
          urgent,
          status,
          assigneeId,
          sharedTitle,
          affectedCount,
          createdAt,
          history,
          expectedRepairDate,
          visitStartsAt,
          visitEndsAt,
          fixed,
          duplicateOfId,
        ]
      properties:
        id: { type: string, format: uuid }
        clientId: { type: string, format: uuid }
        number: { type: integer, format: int64 }
        buildingId: { type: string, format: uuid }
        reporterId: { type: string, format: uuid, nullable: true }
        category: { $ref: '#/components/schemas/ReportCategory' }
        location: { type: string }
        unitId:
          type: string
          format: uuid
          nullable: true
          description: Null for a common area.
        description: { type: string }
        photoKeys: { type: array, items: { type: string, format: uuid } }
        urgent: { type: boolean }
        status: { $ref: '#/components/schemas/ReportStatus' }
        assigneeId: { type: string, format: uuid, nullable: true }
        sharedTitle: { type: string, nullable: true }
        affectedCount: { type: integer }
        createdAt: { type: string, format: date-time }
        reporter: { $ref: '#/components/schemas/Person' }
        assignee: { $ref: '#/components/schemas/Person' }
        history:
          type: array
          items: { $ref: '#/components/schemas/ReportHistoryEntry' }
        expectedRepairDate: { type: string, format: date, nullable: true }
        visitStartsAt: { type: string, format: date-time, nullable: true }
        visitEndsAt: { type: string, format: date-time, nullable: true }
        fixed:
          type: boolean
          nullable: true
          description: The answer of the reporter after resolution.
        followUp: { $ref: '#/components/schemas/ReportLink' }
        followUpOf: { $ref: '#/components/schemas/ReportLink' }
        duplicateOfId: { type: string, format: uuid, nullable: true }
    CreateReportRequest:
      type: object
      required: [clientId, buildingId, category, location, description]
      properties:
        clientId: { type: string, format: uuid }
        buildingId: { type: string, format: uuid }
        category: { $ref: '#/components/schemas/ReportCategory' }
        location: { type: string, minLength: 1, maxLength: 120, pattern: \S }
        unitId: { type: string, format: uuid, nullable: true }
        description: { type: string, minLength: 10, maxLength: 2000, pattern: \S }
        photoKeys:
          type: array
          items: { type: string, format: uuid }
          maxItems: 6
          uniqueItems: true
        urgent: { type: boolean }
    ChangeReportStatusRequest:
      type: object
      required: [status]
      properties:
        clientId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/ReportStatus' }
        expectedStatus: { $ref: '#/components/schemas/ReportStatus' }
        note: { type: string, maxLength: 1000 }
    CreateReportCommentRequest:
      type: object
      required: [clientId, text]
      properties:
        clientId: { type: string, format: uuid }
        text:
          type: string
          maxLength: 1000
          description: May be empty when photoKeys is not.
        photoKeys:
          type: array
          items: { type: string, format: uuid }
          maxItems: 3
          uniqueItems: true
        internal: { type: boolean }
    AssignReportRequest:
      type: object
      required: [assigneeId]
      properties: { assigneeId: { type: string, format: uuid, nullable: true } }
    ScheduleVisitRequest:
      type: object
      required: [startsAt, endsAt]
      properties:
        startsAt: { type: string, format: date-time, nullable: true }
        endsAt: { type: string, format: date-time, nullable: true }
    ShareReportRequest:
      type: object
      required: [title]
      properties:
        title: { type: string, minLength: 1, maxLength: 120, pattern: \S }
        expectedRepairDate: { type: string, format: date, nullable: true }
    CloseDuplicateRequest:
      type: object
      required: [clientId, sharedReportId]
      properties:
        clientId: { type: string, format: uuid }
        sharedReportId: { type: string, format: uuid }
    ReportFeedbackRequest:
      type: object
      required: [clientId, fixed]
      properties:
        clientId: { type: string, format: uuid }
        fixed: { type: boolean }
        description: { type: string, minLength: 10, maxLength: 2000, pattern: \S }
        photoKeys:
          type: array
          items: { type: string, format: uuid }
          maxItems: 6
          uniqueItems: true
    ReportCounts:
      type: object
      required: [urgentCount, newCount, assignedCount]
      properties:
        urgentCount: { type: integer }
        newCount: { type: integer }
        assignedCount: { type: integer }
    SharedReport:
      type: object
      description: The public part of a common-area report.
      required:
        [
          id,
          buildingId,
          title,
          category,
          status,
          expectedRepairDate,
          affectedCount,
          subscribed,
          own,
          sharedAt,
        ]
      properties:
        id: { type: string, format: uuid }
        buildingId: { type: string, format: uuid }
        title: { type: string }
        category: { $ref: '#/components/schemas/ReportCategory' }
        status: { $ref: '#/components/schemas/ReportStatus' }
        expectedRepairDate: { type: string, format: date, nullable: true }
        affectedCount: { type: integer }
        subscribed: { type: boolean }
        own: { type: boolean, description: True when the caller is the reporter. }
        sharedAt: { type: string, format: date-time }
    SharedReportPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SharedReport' } }
        nextCursor: { type: string, nullable: true }
    NotificationCategory:
      type: string
      enum: [announcement, appointment, document, change, message, report, listing, article, system]
    DevicePlatform:
      type: string
      enum: [ios, android]
    Notification:
      type: object
      required:
        [
          id,
          kind,
          category,
          urgent,
          title,
          body,
          url,
          targetType,
          targetId,
          buildingId,
          read,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        kind: { type: string }
        category: { $ref: '#/components/schemas/NotificationCategory' }
        urgent: { type: boolean }
        title: { type: string }
        body: { type: string }
        url: { type: string, description: App route of the target. }
        targetType: { $ref: '#/components/schemas/RecordType' }
        targetId: { type: string, format: uuid }
        buildingId: { type: string, format: uuid, nullable: true }
        read: { type: boolean }
        createdAt: { type: string, format: date-time }
    NotificationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextCursor: { type: string, nullable: true }
    MarkNotificationsReadRequest:
      type: object
      description: Without a property, marks all notifications read.
      properties:
        id: { type: string, format: uuid, description: One notification. }
        targetId:
          type: string
          format: uuid
          description: Every notification about one record.
    UnreadCounts:
      type: object
      required:
        [
          notifications,
          notices,
          reports,
          listings,
          articles,
          messages,
          flags,
          deletionRequests,
          badge,
        ]
      properties:
        notifications: { type: integer, description: The bell. }
        notices: { type: integer }
        reports: { type: integer }
        listings: { type: integer }
        articles: { type: integer }
        messages: { type: integer }
        flags: { type: integer }
        deletionRequests: { type: integer }
        badge: { type: integer, description: The app icon. }
    NotificationPreferences:
      type: object
      required: [announcement, appointment, document, change, message, report, listing, article]
      properties:
        announcement: { type: boolean }
        appointment: { type: boolean }
        document: { type: boolean }
        change: { type: boolean }
        message: { type: boolean }
        report: { type: boolean }
        listing: { type: boolean }
        article: { type: boolean }
    QuietHours:
      type: object
      required: [enabled, start, end]
      properties:
        enabled: { type: boolean }
        start: { type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$' }
        end: { type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$' }
    NotificationSettings:
      type: object
      required: [notifPrefs, quietHours, mailEnabled]
      properties:
        notifPrefs: { $ref: '#/components/schemas/NotificationPreferences' }
        quietHours: { $ref: '#/components/schemas/QuietHours' }
        mailEnabled: { type: boolean }
    RegisterDeviceRequest:
      type: object
      required: [token, platform, timeZone]
      properties:
        token: { type: string, minLength: 1, maxLength: 2048, pattern: \S }
        platform: { $ref: '#/components/schemas/DevicePlatform' }
        timeZone: { type: string, minLength: 1, maxLength: 64, pattern: \S }
    ListingKind:
      type: string
      enum: [wanted, offered]
    ListingCategory:
      type: string
      enum: [services, parking, items, other]
    ListingStatus:
      type: string
      enum: [open, closed, removed]
    Listing:
      type: object
      required:
        [
          id,
          buildingId,
          authorId,
          author,
          kind,
          category,
          title,
          body,
          price,
          photoKeys,
          status,
          reserved,
          canReopen,
          removalReason,
          createdAt,
          expiresAt,
        ]
      properties:
        id: { type: string, format: uuid }
        buildingId: { type: string, format: uuid }
        authorId: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/Person' }
        kind: { $ref: '#/components/schemas/ListingKind' }
        category: { $ref: '#/components/schemas/ListingCategory' }
        title: { type: string }
        body: { type: string }
        price: { type: string }
        photoKeys: { type: array, items: { type: string, format: uuid } }
        status: { $ref: '#/components/schemas/ListingStatus' }
        reserved: { type: boolean }
        canReopen: { type: boolean }
        removalReason: { type: string, nullable: true }
        createdAt: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time }
    ListingPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Listing' } }
        nextCursor: { type: string, nullable: true }
    CreateListingRequest:
      type: object
      required: [clientId, buildingId, kind, category, title, body]
      properties:
        clientId: { type: string, format: uuid }
        buildingId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/ListingKind' }
        category: { $ref: '#/components/schemas/ListingCategory' }
        title: { type: string, minLength: 1, maxLength: 80, pattern: \S }
        body: { type: string, maxLength: 1500 }
        price: { type: string, maxLength: 40 }
        photoKeys:
          type: array
          items: { type: string, format: uuid }
          maxItems: 3
          uniqueItems: true
    UpdateListingRequest:
      type: object
      required: [kind, category, title, body]
      properties:
        kind: { $ref: '#/components/schemas/ListingKind' }
        category: { $ref: '#/components/schemas/ListingCategory' }
        title: { type: string, minLength: 1, maxLength: 80, pattern: \S }
        body: { type: string, maxLength: 1500 }
        price: { type: string, maxLength: 40 }
        photoKeys:
          type: array
          items: { type: string, format: uuid }
          maxItems: 3
          uniqueItems: true
    ReserveListingRequest:
      type: object
      required: [reserved]
      properties: { reserved: { type: boolean } }
    RemoveListingRequest:
      type: object
      required: [reason]
      properties: { reason: { type: string, minLength: 1, maxLength: 500, pattern: \S } }
    ListingSubscription:
      type: object
      required: [kind, category]
      properties:
        kind: { $ref: '#/components/schemas/ListingKind' }
        category: { $ref: '#/components/schemas/ListingCategory' }
    ListingSubscriptionList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/ListingSubscription' }
    SetListingSubscriptionRequest:
      type: object
      required: [kind, category, subscribed]
      properties:
        kind: { $ref: '#/components/schemas/ListingKind' }
        category: { $ref: '#/components/schemas/ListingCategory' }
        subscribed: { type: boolean }
    FlagTargetType:
      type: string
      enum: [listing, message, member]
    FlagReason:
      type: string
      enum: [spam, offensive, harassment, fraud, other]
    CreateFlagRequest:
      type: object
      required: [clientId, targetType, targetId, reason]
      properties:
        clientId: { type: string, format: uuid }
        targetType: { $ref: '#/components/schemas/FlagTargetType' }
        targetId:
          type: string
          format: uuid
          description: A listing, message or user id.
        reason: { $ref: '#/components/schemas/FlagReason' }
        note: { type: string, maxLength: 500 }
    Flag:
      type: object
      required:
        [
          id,
          buildingId,
          targetType,
          targetId,
          reason,
          note,
          subject,
          subjectMembershipId,
          title,
          text,
          photoKeys,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        buildingId: { type: string, format: uuid }
        targetType: { $ref: '#/components/schemas/FlagTargetType' }
        targetId: { type: string, format: uuid }
        reason: { $ref: '#/components/schemas/FlagReason' }
        note: { type: string }
        flaggedBy: { $ref: '#/components/schemas/Person' }
        subject: { $ref: '#/components/schemas/Person' }
        subjectMembershipId: { type: string, format: uuid, nullable: true }
        title: { type: string }
        text: { type: string }
        photoKeys: { type: array, items: { type: string, format: uuid } }
        createdAt: { type: string, format: date-time }
    FlagPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Flag' } }
        nextCursor: { type: string, nullable: true }
    ArticleAudience:
      type: string
      enum: [tenant, owner, both]
    ArticleTopic:
      type: string
      enum: [heating, costs, safety, living, moving, ownership]
    ArticleStatus:
      type: string
      enum: [draft, scheduled, published]
    ArticleSummary:
      type: object
      required:
        [
          id,
          audience,
          topic,
          locale,
          title,
          summary,
          coverKey,
          reportCategories,
          readingMinutes,
          read,
          saved,
          version,
          publishedAt,
        ]
      properties:
        id: { type: string, format: uuid }
        audience: { $ref: '#/components/schemas/ArticleAudience' }
        topic: { $ref: '#/components/schemas/ArticleTopic' }
        locale: { $ref: '#/components/schemas/Locale' }
        title: { type: string }
        summary: { type: string }
        coverKey: { type: string, format: uuid, nullable: true }
        reportCategories: { type: array, items: { $ref: '#/components/schemas/ReportCategory' } }
        readingMinutes: { type: integer }
        read: { type: boolean }
        saved: { type: boolean }
        version: { type: integer }
        publishedAt: { type: string, format: date-time, nullable: true }
    ArticlePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ArticleSummary' } }
        nextCursor: { type: string, nullable: true }
    Article:
      type: object
      description: An article in the reader's language, or else in the other.
      required:
        [
          id,
          audience,
          topic,
          locale,
          title,
          summary,
          coverKey,
          reportCategories,
          readingMinutes,
          read,
          saved,
          version,
          publishedAt,
          bodyMarkdown,
          related,
        ]
      properties:
        id: { type: string, format: uuid }
        audience: { $ref: '#/components/schemas/ArticleAudience' }
        topic: { $ref: '#/components/schemas/ArticleTopic' }
        locale: { $ref: '#/components/schemas/Locale' }
        title: { type: string }
        summary: { type: string }
        coverKey: { type: string, format: uuid, nullable: true }
        reportCategories: { type: array, items: { $ref: '#/components/schemas/ReportCategory' } }
        readingMinutes: { type: integer }
        read: { type: boolean }
        saved: { type: boolean }
        version: { type: integer }
        publishedAt: { type: string, format: date-time, nullable: true }
        bodyMarkdown: { type: string }
        related: { type: array, items: { $ref: '#/components/schemas/ArticleSummary' } }
    OfflineArticlePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Article' } }
        nextCursor: { type: string, nullable: true }
    ArticleTranslation:
      type: object
      required: [locale, title, summary, bodyMarkdown]
      properties:
        locale: { $ref: '#/components/schemas/Locale' }
        title: { type: string, maxLength: 120 }
        summary: { type: string, maxLength: 300 }
        bodyMarkdown: { type: string, maxLength: 50000 }
    CreateArticleRequest:
      type: object
      required:
        [
          clientId,
          audience,
          topic,
          coverKey,
          imageKeys,
          reportCategories,
          translations,
          publishedAt,
        ]
      properties:
        clientId: { type: string, format: uuid }
        audience: { $ref: '#/components/schemas/ArticleAudience' }
        topic: { $ref: '#/components/schemas/ArticleTopic' }
        coverKey: { type: string, format: uuid, nullable: true }
        imageKeys:
          type: array
          items: { type: string, format: uuid }
          maxItems: 20
          uniqueItems: true
          description: The uploaded images that the bodies refer to.
        reportCategories:
          type: array
          items: { $ref: '#/components/schemas/ReportCategory' }
          maxItems: 7
          uniqueItems: true
        translations:
          type: array
          items: { $ref: '#/components/schemas/ArticleTranslation' }
          minItems: 1
          maxItems: 2
          uniqueItems: true
        publishedAt:
          type: string
          format: date-time
          nullable: true
          description: Null for a draft; a future time schedules the article.
    UpdateArticleRequest:
      type: object
      required:
        [version, audience, topic, coverKey, imageKeys, reportCategories, translations, publishedAt]
      properties:
        version:
          type: integer
          minimum: 1
          maximum: 1000000000
          description: The version that was edited; any other gets 409.
        audience: { $ref: '#/components/schemas/ArticleAudience' }
        topic: { $ref: '#/components/schemas/ArticleTopic' }
        coverKey: { type: string, format: uuid, nullable: true }
        imageKeys:
          type: array
          items: { type: string, format: uuid }
          maxItems: 20
          uniqueItems: true
          description: The uploaded images that the bodies refer to.
        reportCategories:
          type: array
          items: { $ref: '#/components/schemas/ReportCategory' }
          maxItems: 7
          uniqueItems: true
        translations:
          type: array
          items: { $ref: '#/components/schemas/ArticleTranslation' }
          minItems: 1
          maxItems: 2
          uniqueItems: true
        publishedAt:
          type: string
          format: date-time
          nullable: true
          description: Null for a draft; a future time schedules the article.
    ManagedArticle:
      type: object
      required:
        [
          id,
          status,
          version,
          readerCount,
          updatedAt,
          audience,
          topic,
          coverKey,
          imageKeys,
          reportCategories,
          translations,
          publishedAt,
        ]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/ArticleStatus' }
        version: { type: integer }
        readerCount: { type: integer }
        updatedAt: { type: string, format: date-time }
        audience: { $ref: '#/components/schemas/ArticleAudience' }
        topic: { $ref: '#/components/schemas/ArticleTopic' }
        coverKey: { type: string, format: uuid, nullable: true }
        imageKeys:
          type: array
          items: { type: string, format: uuid }
          maxItems: 20
          uniqueItems: true
          description: The uploaded images that the bodies refer to.
        reportCategories:
          type: array
          items: { $ref: '#/components/schemas/ReportCategory' }
          maxItems: 7
          uniqueItems: true
        translations:
          type: array
          items: { $ref: '#/components/schemas/ArticleTranslation' }
          minItems: 1
          maxItems: 2
          uniqueItems: true
        publishedAt:
          type: string
          format: date-time
          nullable: true
          description: Null for a draft; a future time schedules the article.
    ManagedArticleSummary:
      type: object
      required:
        [id, status, audience, topic, title, locales, coverKey, readerCount, publishedAt, updatedAt]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/ArticleStatus' }
        audience: { $ref: '#/components/schemas/ArticleAudience' }
        topic: { $ref: '#/components/schemas/ArticleTopic' }
        title: { type: string }
        locales: { type: array, items: { $ref: '#/components/schemas/Locale' } }
        coverKey: { type: string, format: uuid, nullable: true }
        readerCount: { type: integer }
        publishedAt: { type: string, format: date-time, nullable: true }
        updatedAt: { type: string, format: date-time }
    ManagedArticlePage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/ManagedArticleSummary' }
        nextCursor: { type: string, nullable: true }
    ArticleTemplate:
      type: object
      required: [key, audience, topic, reportCategories, translations]
      properties:
        key: { type: string }
        audience: { $ref: '#/components/schemas/ArticleAudience' }
        topic: { $ref: '#/components/schemas/ArticleTopic' }
        reportCategories: { type: array, items: { $ref: '#/components/schemas/ReportCategory' } }
        translations:
          type: array
          items: { $ref: '#/components/schemas/ArticleTranslation' }
    ArticleTemplateList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ArticleTemplate' } }
    ConversationState:
      type: string
      enum: [open, blocked_by_me, blocked_by_peer, no_shared_building]
    Message:
      type: object
      required:
        [id, clientId, conversationId, sequence, senderId, text, photoKeys, removed, createdAt]
      properties:
        id: { type: string, format: uuid }
        clientId: { type: string, format: uuid }
        conversationId: { type: string, format: uuid }
        sequence:
          type: integer
          format: int64
          description: Gapless per conversation, from 1.
        senderId: { type: string, format: uuid }
        text: { type: string }
        photoKeys: { type: array, items: { type: string, format: uuid } }
        removed:
          type: boolean
          description: True when a property manager removed the content.
        createdAt: { type: string, format: date-time }
    MessagePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }
        nextCursor: { type: string, nullable: true }
    ListingContext:
      type: object
      required: [id, kind, category, title, price, photoKey]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/ListingKind' }
        category: { $ref: '#/components/schemas/ListingCategory' }
        title: { type: string }
        price: { type: string }
        photoKey: { type: string, format: uuid, nullable: true }
    Conversation:
      type: object
      required:
        [
          id,
          memberIds,
          buildingId,
          peer,
          state,
          lastMessageAt,
          unreadCount,
          peerDeliveredSequence,
          peerReadSequence,
          removedSequences,
        ]
      properties:
        id: { type: string, format: uuid }
        memberIds: { type: array, items: { type: string, format: uuid } }
        buildingId: { type: string, format: uuid, nullable: true }
        peer: { $ref: '#/components/schemas/Person' }
        state: { $ref: '#/components/schemas/ConversationState' }
        listing: { $ref: '#/components/schemas/ListingContext' }
        lastMessage: { $ref: '#/components/schemas/Message' }
        lastMessageAt: { type: string, format: date-time, nullable: true }
        unreadCount: { type: integer }
        peerDeliveredSequence: { type: integer, format: int64 }
        peerReadSequence: { type: integer, format: int64 }
        removedSequences:
          type: array
          items: { type: integer, format: int64 }
          description: The removed messages, whose content a client deletes from its cache.
    ConversationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Conversation' } }
        nextCursor: { type: string, nullable: true }
    CreateConversationRequest:
      type: object
      required: [recipientId]
      properties:
        recipientId: { type: string, format: uuid }
        listingId: { type: string, format: uuid }
    Recipient:
      type: object
      required: [id, displayName, role, buildingId]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        buildingId: { type: string, format: uuid }
    RecipientPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Recipient' } }
        nextCursor: { type: string, nullable: true }
    PersonPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Person' } }
        nextCursor: { type: string, nullable: true }
    CreateMessageRequest:
      type: object
      required: [clientId, text]
      properties:
        clientId: { type: string, format: uuid }
        text:
          type: string
          maxLength: 4000
          description: May be empty when photoKeys is not.
        photoKeys:
          type: array
          items: { type: string, format: uuid }
          maxItems: 3
          uniqueItems: true
    SendMessageEvent:
      type: object
      required: [clientId, conversationId, text]
      properties:
        clientId: { type: string, format: uuid }
        conversationId: { type: string, format: uuid }
        text:
          type: string
          maxLength: 4000
          description: May be empty when photoKeys is not.
        photoKeys:
          type: array
          items: { type: string, format: uuid }
          maxItems: 3
          uniqueItems: true
    ReceiptEvent:
      type: object
      required: [conversationId, sequence]
      properties:
        conversationId: { type: string, format: uuid }
        sequence: { type: integer, format: int64 }
        userId: { type: string, format: uuid, description: Set by the server. }
    TypingEvent:
      type: object
      required: [conversationId]
      properties: { conversationId: { type: string, format: uuid } }
    DocumentFolder:
      type: string
      enum: [house_rules, operating_costs, meeting_minutes, contracts, other]
    DocumentAudience:
      type: string
      enum: [all, owners, unit]
    Document:
      type: object
      required:
        [
          id,
          buildingId,
          folder,
          title,
          fileKey,
          fileName,
          mimeType,
          sizeBytes,
          audience,
          unitId,
          unitLabel,
          unitRoles,
          isNew,
          openedAt,
          uploadedAt,
        ]
      properties:
        id: { type: string, format: uuid }
        buildingId: { type: string, format: uuid }
        folder: { $ref: '#/components/schemas/DocumentFolder' }
        title: { type: string }
        fileKey:
          type: string
          format: uuid
          description: Changes when the file is replaced.
        fileName: { type: string }
        mimeType: { type: string }
        sizeBytes: { type: integer, format: int64 }
        audience: { $ref: '#/components/schemas/DocumentAudience' }
        unitId: { type: string, format: uuid, nullable: true }
        unitLabel: { type: string, nullable: true }
        unitRoles: { type: array, items: { $ref: '#/components/schemas/UnitRole' } }
        isNew: { type: boolean }
        openedAt: { type: string, format: date-time, nullable: true }
        uploadedAt: { type: string, format: date-time }
    DocumentPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Document' } }
        nextCursor: { type: string, nullable: true }
    CreateDocumentRequest:
      type: object
      required: [clientId, buildingId, folder, title, fileKey, audience]
      properties:
        clientId: { type: string, format: uuid }
        batchId:
          type: string
          format: uuid
          description: Documents with the same batchId cause one notification.
        buildingId: { type: string, format: uuid }
        folder: { $ref: '#/components/schemas/DocumentFolder' }
        title: { type: string, minLength: 1, maxLength: 200, pattern: \S }
        fileKey: { type: string, format: uuid }
        audience: { $ref: '#/components/schemas/DocumentAudience' }
        unitId: { type: string, format: uuid, nullable: true }
        unitRoles:
          type: array
          items: { $ref: '#/components/schemas/UnitRole' }
          maxItems: 2
          uniqueItems: true
    UpdateDocumentRequest:
      type: object
      properties:
        title: { type: string, minLength: 1, maxLength: 200, pattern: \S }
        folder: { $ref: '#/components/schemas/DocumentFolder' }
        fileKey: { type: string, format: uuid }
    FolderSummary:
      type: object
      required: [folder, documentCount, newCount]
      properties:
        folder: { $ref: '#/components/schemas/DocumentFolder' }
        documentCount: { type: integer }
        newCount: { type: integer }
    DocumentOverview:
      type: object
      required: [folders, recentlyOpened]
      properties:
        folders: { type: array, items: { $ref: '#/components/schemas/FolderSummary' } }
        recentlyOpened: { type: array, items: { $ref: '#/components/schemas/Document' } }
    AudiencePreviewRequest:
      type: object
      required: [buildingId, audience]
      properties:
        buildingId: { type: string, format: uuid }
        audience: { $ref: '#/components/schemas/DocumentAudience' }
        unitId: { type: string, format: uuid, nullable: true }
        unitRoles:
          type: array
          items: { $ref: '#/components/schemas/UnitRole' }
          maxItems: 2
          uniqueItems: true
    AudiencePreview:
      type: object
      required: [memberCount, names, pendingRoles]
      properties:
        memberCount: { type: integer }
        names:
          type: array
          items: { type: string }
          description: The first members, by name.
        pendingRoles:
          type: array
          items: { $ref: '#/components/schemas/UnitRole' }
          description: Addressed households that have not joined yet.
    MediaKeys:
      type: object
      required: [keys]
      properties:
        keys:
          type: array
          items: { type: string, format: uuid }
          maxItems: 1000
          uniqueItems: true
    Resource:
      type: string
      description: A group of API responses, and the first element of the app's query keys.
      enum:
        [
          me,
          counts,
          buildings,
          notices,
          reports,
          notifications,
          listings,
          flags,
          articles,
          conversations,
          documents,
          deletionRequests,
        ]
    ChangedEvent:
      type: object
      required: [resources]
      properties:
        resources: { type: array, items: { $ref: '#/components/schemas/Resource' } }
    EmptyEvent:
      type: object
      properties: {}
    ErrorEvent:
      type: object
      required: [problem]
      properties:
        clientId:
          type: string
          format: uuid
          description: Copied from the refused event.
        problem: { $ref: '#/components/schemas/Problem' }
    ClientEvents:
      type: object
      description: The data of each event type that a client sends. A frame is the JSON object {type, data}.
      required: [heartbeat, message:send, message:delivered, message:read, typing]
      properties:
        heartbeat: { $ref: '#/components/schemas/EmptyEvent' }
        message:send: { $ref: '#/components/schemas/SendMessageEvent' }
        message:delivered: { $ref: '#/components/schemas/ReceiptEvent' }
        message:read: { $ref: '#/components/schemas/ReceiptEvent' }
        typing: { $ref: '#/components/schemas/TypingEvent' }
    ServerEvents:
      type: object
      description: The data of each event type that the server sends. A client catches up after every ready event.
      required:
        [
          ready,
          heartbeat,
          error,
          changed,
          notification,
          message:ack,
          message:new,
          message:delivered,
          message:read,
          typing,
        ]
      properties:
        ready: { $ref: '#/components/schemas/EmptyEvent' }
        heartbeat: { $ref: '#/components/schemas/EmptyEvent' }
        error: { $ref: '#/components/schemas/ErrorEvent' }
        changed: { $ref: '#/components/schemas/ChangedEvent' }
        notification: { $ref: '#/components/schemas/Notification' }
        message:ack: { $ref: '#/components/schemas/Message' }
        message:new: { $ref: '#/components/schemas/Message' }
        message:delivered: { $ref: '#/components/schemas/ReceiptEvent' }
        message:read: { $ref: '#/components/schemas/ReceiptEvent' }
        typing: { $ref: '#/components/schemas/TypingEvent' }
