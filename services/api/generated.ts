import { baseApi as api } from './baseApi';
export const addTagTypes = [
  'System',
  'Auth',
  'Home',
  'Notifications',
  'Photos',
  'Ocr',
  'Passes',
  'Verdicts',
  'Verifications',
  'Checkposts',
  'ApiKeys',
  'Grievances',
  'Inspections',
  'ChecklistTemplates',
  'Leave',
  'Dashboard',
  'Offices',
  'Exports',
  'Users',
  'Imports',
  'Fleet',
  'Vehicles',
  'Audit',
  'Admin',
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      openLiveSocket: build.query<OpenLiveSocketApiResponse, OpenLiveSocketApiArg>({
        query: () => ({ url: `/live` }),
        providesTags: ['System'],
      }),
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ['System'],
      }),
      getOpenApiDocument: build.query<GetOpenApiDocumentApiResponse, GetOpenApiDocumentApiArg>({
        query: () => ({ url: `/openapi.json` }),
        providesTags: ['System'],
      }),
      signIn: build.mutation<SignInApiResponse, SignInApiArg>({
        query: (queryArg) => ({ url: `/auth/login`, method: 'POST', body: queryArg.body }),
        invalidatesTags: ['Auth'],
      }),
      refreshSession: build.mutation<RefreshSessionApiResponse, RefreshSessionApiArg>({
        query: (queryArg) => ({ url: `/auth/refresh`, method: 'POST', body: queryArg.body }),
        invalidatesTags: ['Auth'],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/logout`, method: 'POST' }),
        invalidatesTags: ['Auth'],
      }),
      changePassword: build.mutation<ChangePasswordApiResponse, ChangePasswordApiArg>({
        query: (queryArg) => ({ url: `/auth/password`, method: 'POST', body: queryArg.body }),
        invalidatesTags: ['Auth'],
      }),
      getHomeSummary: build.query<GetHomeSummaryApiResponse, GetHomeSummaryApiArg>({
        query: () => ({ url: `/home` }),
        providesTags: ['Home'],
      }),
      listNotifications: build.query<ListNotificationsApiResponse, ListNotificationsApiArg>({
        query: (queryArg) => ({
          url: `/notifications`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            module: queryArg['module'],
            isUnread: queryArg.isUnread,
          },
        }),
        providesTags: ['Notifications'],
      }),
      getUnreadCounts: build.query<GetUnreadCountsApiResponse, GetUnreadCountsApiArg>({
        query: () => ({ url: `/notifications/unread-counts` }),
        providesTags: ['Notifications'],
      }),
      markNotificationsRead: build.mutation<MarkNotificationsReadApiResponse, MarkNotificationsReadApiArg>({
        query: (queryArg) => ({ url: `/notifications/read`, method: 'POST', body: queryArg.body }),
        invalidatesTags: ['Notifications'],
      }),
      uploadPhoto: build.mutation<UploadPhotoApiResponse, UploadPhotoApiArg>({
        query: (queryArg) => ({ url: `/uploads`, method: 'POST', body: queryArg.body }),
        invalidatesTags: ['Photos'],
      }),
      getPhoto: build.query<GetPhotoApiResponse, GetPhotoApiArg>({
        query: (queryArg) => ({
          url: `/uploads/${encodeURIComponent(String(queryArg.id))}`,
          params: {
            size: queryArg.size,
          },
        }),
        providesTags: ['Photos'],
      }),
      readPassPhoto: build.mutation<ReadPassPhotoApiResponse, ReadPassPhotoApiArg>({
        query: (queryArg) => ({ url: `/etp/ocr`, method: 'POST', body: queryArg.body }),
        invalidatesTags: ['Ocr'],
      }),
      upsertPasses: build.mutation<UpsertPassesApiResponse, UpsertPassesApiArg>({
        query: (queryArg) => ({ url: `/etp/passes`, method: 'PUT', body: queryArg.body }),
        invalidatesTags: ['Passes'],
      }),
      getPass: build.mutation<GetPassApiResponse, GetPassApiArg>({
        query: (queryArg) => ({ url: `/etp/passes/${encodeURIComponent(String(queryArg.passNo))}`, method: 'GET' }),
        invalidatesTags: ['Passes'],
      }),
      previewVerdict: build.mutation<PreviewVerdictApiResponse, PreviewVerdictApiArg>({
        query: (queryArg) => ({ url: `/etp/verdicts`, method: 'POST', body: queryArg.body }),
        invalidatesTags: ['Verdicts'],
      }),
      createVerification: build.mutation<CreateVerificationApiResponse, CreateVerificationApiArg>({
        query: (queryArg) => ({ url: `/verifications`, method: 'POST', body: queryArg.body }),
        invalidatesTags: ['Verifications'],
      }),
      listVerifications: build.query<ListVerificationsApiResponse, ListVerificationsApiArg>({
        query: (queryArg) => ({
          url: `/verifications`,
          params: {
            view: queryArg.view,
            officeId: queryArg.officeId,
            from: queryArg['from'],
            to: queryArg.to,
            verdict: queryArg.verdict,
            reviewStatus: queryArg.reviewStatus,
            search: queryArg.search,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['Verifications'],
      }),
      getVerificationCounts: build.query<GetVerificationCountsApiResponse, GetVerificationCountsApiArg>({
        query: (queryArg) => ({
          url: `/verifications/counts`,
          params: {
            view: queryArg.view,
            officeId: queryArg.officeId,
            from: queryArg['from'],
            to: queryArg.to,
          },
        }),
        providesTags: ['Verifications'],
      }),
      getVerification: build.query<GetVerificationApiResponse, GetVerificationApiArg>({
        query: (queryArg) => ({ url: `/verifications/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ['Verifications'],
      }),
      reviewVerification: build.mutation<ReviewVerificationApiResponse, ReviewVerificationApiArg>({
        query: (queryArg) => ({
          url: `/verifications/${encodeURIComponent(String(queryArg.id))}/review`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Verifications'],
      }),
      listCheckposts: build.query<ListCheckpostsApiResponse, ListCheckpostsApiArg>({
        query: (queryArg) => ({
          url: `/admin/checkposts`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            search: queryArg.search,
            active: queryArg.active,
            officeId: queryArg.officeId,
          },
        }),
        providesTags: ['Checkposts'],
      }),
      createCheckpost: build.mutation<CreateCheckpostApiResponse, CreateCheckpostApiArg>({
        query: (queryArg) => ({ url: `/admin/checkposts`, method: 'POST', body: queryArg.body }),
        invalidatesTags: ['Checkposts'],
      }),
      getCheckpost: build.query<GetCheckpostApiResponse, GetCheckpostApiArg>({
        query: (queryArg) => ({ url: `/admin/checkposts/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ['Checkposts'],
      }),
      updateCheckpost: build.mutation<UpdateCheckpostApiResponse, UpdateCheckpostApiArg>({
        query: (queryArg) => ({
          url: `/admin/checkposts/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['Checkposts'],
      }),
      listApiKeys: build.query<ListApiKeysApiResponse, ListApiKeysApiArg>({
        query: (queryArg) => ({
          url: `/admin/api-keys`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['ApiKeys'],
      }),
      createApiKey: build.mutation<CreateApiKeyApiResponse, CreateApiKeyApiArg>({
        query: (queryArg) => ({ url: `/admin/api-keys`, method: 'POST', body: queryArg.body }),
        invalidatesTags: ['ApiKeys'],
      }),
      updateApiKey: build.mutation<UpdateApiKeyApiResponse, UpdateApiKeyApiArg>({
        query: (queryArg) => ({
          url: `/admin/api-keys/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['ApiKeys'],
      }),
      createGrievance: build.mutation<CreateGrievanceApiResponse, CreateGrievanceApiArg>({
        query: (queryArg) => ({ url: `/grievances`, method: 'POST', body: queryArg.body }),
        invalidatesTags: ['Grievances'],
      }),
      listGrievances: build.query<ListGrievancesApiResponse, ListGrievancesApiArg>({
        query: (queryArg) => ({
          url: `/grievances`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            view: queryArg.view,
            officeId: queryArg.officeId,
            category: queryArg.category,
            from: queryArg['from'],
            to: queryArg.to,
            resolvedFrom: queryArg.resolvedFrom,
            resolvedTo: queryArg.resolvedTo,
            status: queryArg.status,
            search: queryArg.search,
          },
        }),
        providesTags: ['Grievances'],
      }),
      getGrievanceCounts: build.query<GetGrievanceCountsApiResponse, GetGrievanceCountsApiArg>({
        query: (queryArg) => ({
          url: `/grievances/counts`,
          params: {
            view: queryArg.view,
            officeId: queryArg.officeId,
            category: queryArg.category,
            from: queryArg['from'],
            to: queryArg.to,
            resolvedFrom: queryArg.resolvedFrom,
            resolvedTo: queryArg.resolvedTo,
          },
        }),
        providesTags: ['Grievances'],
      }),
      getGrievance: build.query<GetGrievanceApiResponse, GetGrievanceApiArg>({
        query: (queryArg) => ({ url: `/grievances/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ['Grievances'],
      }),
      listGrievanceEvents: build.query<ListGrievanceEventsApiResponse, ListGrievanceEventsApiArg>({
        query: (queryArg) => ({
          url: `/grievances/${encodeURIComponent(String(queryArg.id))}/events`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['Grievances'],
      }),
      createGrievanceComment: build.mutation<CreateGrievanceCommentApiResponse, CreateGrievanceCommentApiArg>({
        query: (queryArg) => ({
          url: `/grievances/${encodeURIComponent(String(queryArg.id))}/comments`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Grievances'],
      }),
      listGrievanceAssignees: build.query<ListGrievanceAssigneesApiResponse, ListGrievanceAssigneesApiArg>({
        query: (queryArg) => ({
          url: `/grievances/${encodeURIComponent(String(queryArg.id))}/assignees`,
          params: {
            search: queryArg.search,
          },
        }),
        providesTags: ['Grievances'],
      }),
      assignGrievance: build.mutation<AssignGrievanceApiResponse, AssignGrievanceApiArg>({
        query: (queryArg) => ({
          url: `/grievances/${encodeURIComponent(String(queryArg.id))}/assign`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Grievances'],
      }),
      startGrievance: build.mutation<StartGrievanceApiResponse, StartGrievanceApiArg>({
        query: (queryArg) => ({ url: `/grievances/${encodeURIComponent(String(queryArg.id))}/start`, method: 'POST' }),
        invalidatesTags: ['Grievances'],
      }),
      resolveGrievance: build.mutation<ResolveGrievanceApiResponse, ResolveGrievanceApiArg>({
        query: (queryArg) => ({
          url: `/grievances/${encodeURIComponent(String(queryArg.id))}/resolve`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Grievances'],
      }),
      reopenGrievance: build.mutation<ReopenGrievanceApiResponse, ReopenGrievanceApiArg>({
        query: (queryArg) => ({
          url: `/grievances/${encodeURIComponent(String(queryArg.id))}/reopen`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Grievances'],
      }),
      closeGrievance: build.mutation<CloseGrievanceApiResponse, CloseGrievanceApiArg>({
        query: (queryArg) => ({ url: `/grievances/${encodeURIComponent(String(queryArg.id))}/close`, method: 'POST' }),
        invalidatesTags: ['Grievances'],
      }),
      createInspection: build.mutation<CreateInspectionApiResponse, CreateInspectionApiArg>({
        query: (queryArg) => ({ url: `/inspections`, method: 'POST', body: queryArg.body }),
        invalidatesTags: ['Inspections'],
      }),
      listInspections: build.query<ListInspectionsApiResponse, ListInspectionsApiArg>({
        query: (queryArg) => ({
          url: `/inspections`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            view: queryArg.view,
            status: queryArg.status,
            officeId: queryArg.officeId,
            from: queryArg['from'],
            to: queryArg.to,
            search: queryArg.search,
          },
        }),
        providesTags: ['Inspections'],
      }),
      getInspectionSchedule: build.query<GetInspectionScheduleApiResponse, GetInspectionScheduleApiArg>({
        query: () => ({ url: `/inspections/schedule` }),
        providesTags: ['Inspections'],
      }),
      listInspectors: build.query<ListInspectorsApiResponse, ListInspectorsApiArg>({
        query: (queryArg) => ({
          url: `/inspections/inspectors`,
          params: {
            search: queryArg.search,
          },
        }),
        providesTags: ['Inspections'],
      }),
      listInspectionSites: build.query<ListInspectionSitesApiResponse, ListInspectionSitesApiArg>({
        query: () => ({ url: `/inspections/sites` }),
        providesTags: ['Inspections'],
      }),
      getInspection: build.query<GetInspectionApiResponse, GetInspectionApiArg>({
        query: (queryArg) => ({ url: `/inspections/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ['Inspections'],
      }),
      recordFindings: build.mutation<RecordFindingsApiResponse, RecordFindingsApiArg>({
        query: (queryArg) => ({
          url: `/inspections/${encodeURIComponent(String(queryArg.id))}/findings`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Inspections'],
      }),
      cancelInspection: build.mutation<CancelInspectionApiResponse, CancelInspectionApiArg>({
        query: (queryArg) => ({
          url: `/inspections/${encodeURIComponent(String(queryArg.id))}/cancel`,
          method: 'POST',
        }),
        invalidatesTags: ['Inspections'],
      }),
      listChecklistTemplates: build.query<ListChecklistTemplatesApiResponse, ListChecklistTemplatesApiArg>({
        query: () => ({ url: `/checklist-templates` }),
        providesTags: ['ChecklistTemplates'],
      }),
      listAdminChecklistTemplates: build.query<
        ListAdminChecklistTemplatesApiResponse,
        ListAdminChecklistTemplatesApiArg
      >({
        query: () => ({ url: `/admin/checklist-templates` }),
        providesTags: ['ChecklistTemplates'],
      }),
      getChecklistTemplate: build.query<GetChecklistTemplateApiResponse, GetChecklistTemplateApiArg>({
        query: (queryArg) => ({ url: `/admin/checklist-templates/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ['ChecklistTemplates'],
      }),
      updateChecklistTemplate: build.mutation<UpdateChecklistTemplateApiResponse, UpdateChecklistTemplateApiArg>({
        query: (queryArg) => ({
          url: `/admin/checklist-templates/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['ChecklistTemplates'],
      }),
      listLeaveRequests: build.query<ListLeaveRequestsApiResponse, ListLeaveRequestsApiArg>({
        query: (queryArg) => ({
          url: `/leave-requests`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            status: queryArg.status,
          },
        }),
        providesTags: ['Leave'],
      }),
      createLeaveRequest: build.mutation<CreateLeaveRequestApiResponse, CreateLeaveRequestApiArg>({
        query: (queryArg) => ({ url: `/leave-requests`, method: 'POST', body: queryArg.body }),
        invalidatesTags: ['Leave'],
      }),
      getLeaveRequest: build.query<GetLeaveRequestApiResponse, GetLeaveRequestApiArg>({
        query: (queryArg) => ({ url: `/leave-requests/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ['Leave'],
      }),
      listLeaveApprovals: build.query<ListLeaveApprovalsApiResponse, ListLeaveApprovalsApiArg>({
        query: (queryArg) => ({
          url: `/leave-approvals`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            view: queryArg.view,
          },
        }),
        providesTags: ['Leave'],
      }),
      approveLeaveRequest: build.mutation<ApproveLeaveRequestApiResponse, ApproveLeaveRequestApiArg>({
        query: (queryArg) => ({
          url: `/leave-requests/${encodeURIComponent(String(queryArg.id))}/approve`,
          method: 'POST',
        }),
        invalidatesTags: ['Leave'],
      }),
      rejectLeaveRequest: build.mutation<RejectLeaveRequestApiResponse, RejectLeaveRequestApiArg>({
        query: (queryArg) => ({
          url: `/leave-requests/${encodeURIComponent(String(queryArg.id))}/reject`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Leave'],
      }),
      revokeLeaveRequest: build.mutation<RevokeLeaveRequestApiResponse, RevokeLeaveRequestApiArg>({
        query: (queryArg) => ({
          url: `/leave-requests/${encodeURIComponent(String(queryArg.id))}/revoke`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Leave'],
      }),
      cancelLeaveRequest: build.mutation<CancelLeaveRequestApiResponse, CancelLeaveRequestApiArg>({
        query: (queryArg) => ({
          url: `/leave-requests/${encodeURIComponent(String(queryArg.id))}/cancel`,
          method: 'POST',
        }),
        invalidatesTags: ['Leave'],
      }),
      listLeaveTypes: build.query<ListLeaveTypesApiResponse, ListLeaveTypesApiArg>({
        query: () => ({ url: `/leave-types` }),
        providesTags: ['Leave'],
      }),
      listAllLeaveTypes: build.query<ListAllLeaveTypesApiResponse, ListAllLeaveTypesApiArg>({
        query: () => ({ url: `/admin/leave-types` }),
        providesTags: ['Leave'],
      }),
      createLeaveType: build.mutation<CreateLeaveTypeApiResponse, CreateLeaveTypeApiArg>({
        query: (queryArg) => ({ url: `/admin/leave-types`, method: 'POST', body: queryArg.body }),
        invalidatesTags: ['Leave'],
      }),
      getLeaveType: build.query<GetLeaveTypeApiResponse, GetLeaveTypeApiArg>({
        query: (queryArg) => ({ url: `/admin/leave-types/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ['Leave'],
      }),
      updateLeaveType: build.mutation<UpdateLeaveTypeApiResponse, UpdateLeaveTypeApiArg>({
        query: (queryArg) => ({
          url: `/admin/leave-types/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['Leave'],
      }),
      listLeaveBalances: build.query<ListLeaveBalancesApiResponse, ListLeaveBalancesApiArg>({
        query: (queryArg) => ({
          url: `/leave-balances`,
          params: {
            year: queryArg.year,
          },
        }),
        providesTags: ['Leave'],
      }),
      listUserLeaveBalances: build.query<ListUserLeaveBalancesApiResponse, ListUserLeaveBalancesApiArg>({
        query: (queryArg) => ({
          url: `/admin/leave-balances`,
          params: {
            year: queryArg.year,
            userId: queryArg.userId,
          },
        }),
        providesTags: ['Leave'],
      }),
      setLeaveBalance: build.mutation<SetLeaveBalanceApiResponse, SetLeaveBalanceApiArg>({
        query: (queryArg) => ({ url: `/admin/leave-balances`, method: 'PUT', body: queryArg.body }),
        invalidatesTags: ['Leave'],
      }),
      listHolidays: build.query<ListHolidaysApiResponse, ListHolidaysApiArg>({
        query: (queryArg) => ({
          url: `/holidays`,
          params: {
            year: queryArg.year,
          },
        }),
        providesTags: ['Leave'],
      }),
      listAllHolidays: build.query<ListAllHolidaysApiResponse, ListAllHolidaysApiArg>({
        query: (queryArg) => ({
          url: `/admin/holidays`,
          params: {
            year: queryArg.year,
          },
        }),
        providesTags: ['Leave'],
      }),
      createHoliday: build.mutation<CreateHolidayApiResponse, CreateHolidayApiArg>({
        query: (queryArg) => ({ url: `/admin/holidays`, method: 'POST', body: queryArg.body }),
        invalidatesTags: ['Leave'],
      }),
      getHoliday: build.query<GetHolidayApiResponse, GetHolidayApiArg>({
        query: (queryArg) => ({ url: `/admin/holidays/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ['Leave'],
      }),
      updateHoliday: build.mutation<UpdateHolidayApiResponse, UpdateHolidayApiArg>({
        query: (queryArg) => ({
          url: `/admin/holidays/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['Leave'],
      }),
      getDashboard: build.query<GetDashboardApiResponse, GetDashboardApiArg>({
        query: (queryArg) => ({
          url: `/dashboard`,
          params: {
            from: queryArg['from'],
            to: queryArg.to,
            officeId: queryArg.officeId,
          },
        }),
        providesTags: ['Dashboard'],
      }),
      listDashboardOffices: build.query<ListDashboardOfficesApiResponse, ListDashboardOfficesApiArg>({
        query: () => ({ url: `/dashboard/offices` }),
        providesTags: ['Offices'],
      }),
      getOfficeComparison: build.query<GetOfficeComparisonApiResponse, GetOfficeComparisonApiArg>({
        query: (queryArg) => ({
          url: `/dashboard/comparison`,
          params: {
            from: queryArg['from'],
            to: queryArg.to,
          },
        }),
        providesTags: ['Dashboard'],
      }),
      getExport: build.query<GetExportApiResponse, GetExportApiArg>({
        query: (queryArg) => ({
          url: `/exports/${encodeURIComponent(String(queryArg.kind))}`,
          params: {
            from: queryArg['from'],
            to: queryArg.to,
            officeId: queryArg.officeId,
          },
        }),
        providesTags: ['Exports'],
      }),
      listOffices: build.query<ListOfficesApiResponse, ListOfficesApiArg>({
        query: (queryArg) => ({
          url: `/admin/offices`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            search: queryArg.search,
            active: queryArg.active,
          },
        }),
        providesTags: ['Offices'],
      }),
      createOffice: build.mutation<CreateOfficeApiResponse, CreateOfficeApiArg>({
        query: (queryArg) => ({ url: `/admin/offices`, method: 'POST', body: queryArg.body }),
        invalidatesTags: ['Offices'],
      }),
      getOffice: build.query<GetOfficeApiResponse, GetOfficeApiArg>({
        query: (queryArg) => ({ url: `/admin/offices/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ['Offices'],
      }),
      updateOffice: build.mutation<UpdateOfficeApiResponse, UpdateOfficeApiArg>({
        query: (queryArg) => ({
          url: `/admin/offices/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['Offices'],
      }),
      issueOfficePasswords: build.mutation<IssueOfficePasswordsApiResponse, IssueOfficePasswordsApiArg>({
        query: (queryArg) => ({
          url: `/admin/offices/${encodeURIComponent(String(queryArg.id))}/temporary-passwords`,
          method: 'POST',
        }),
        invalidatesTags: ['Users'],
      }),
      importFile: build.mutation<ImportFileApiResponse, ImportFileApiArg>({
        query: (queryArg) => ({
          url: `/admin/imports/${encodeURIComponent(String(queryArg.kind))}`,
          method: 'POST',
          body: queryArg.body,
          params: {
            dryRun: queryArg.dryRun,
          },
        }),
        invalidatesTags: ['Imports'],
      }),
      getImportTemplate: build.query<GetImportTemplateApiResponse, GetImportTemplateApiArg>({
        query: (queryArg) => ({ url: `/admin/imports/${encodeURIComponent(String(queryArg.kind))}/template` }),
        providesTags: ['Imports'],
      }),
      listVehicles: build.query<ListVehiclesApiResponse, ListVehiclesApiArg>({
        query: (queryArg) => ({
          url: `/vehicles`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            status: queryArg.status,
            officeId: queryArg.officeId,
            search: queryArg.search,
          },
        }),
        providesTags: ['Fleet'],
      }),
      getFleetBoard: build.query<GetFleetBoardApiResponse, GetFleetBoardApiArg>({
        query: () => ({ url: `/fleet-board` }),
        providesTags: ['Fleet'],
      }),
      getVehicle: build.query<GetVehicleApiResponse, GetVehicleApiArg>({
        query: (queryArg) => ({ url: `/vehicles/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ['Fleet'],
      }),
      changeVehicleStatus: build.mutation<ChangeVehicleStatusApiResponse, ChangeVehicleStatusApiArg>({
        query: (queryArg) => ({
          url: `/vehicles/${encodeURIComponent(String(queryArg.id))}/status`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Fleet'],
      }),
      recordVehiclePosition: build.mutation<RecordVehiclePositionApiResponse, RecordVehiclePositionApiArg>({
        query: (queryArg) => ({
          url: `/vehicles/${encodeURIComponent(String(queryArg.id))}/position`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Fleet'],
      }),
      releaseVehicle: build.mutation<ReleaseVehicleApiResponse, ReleaseVehicleApiArg>({
        query: (queryArg) => ({ url: `/vehicles/${encodeURIComponent(String(queryArg.id))}/release`, method: 'POST' }),
        invalidatesTags: ['Fleet'],
      }),
      createBreakdown: build.mutation<CreateBreakdownApiResponse, CreateBreakdownApiArg>({
        query: (queryArg) => ({ url: `/breakdowns`, method: 'POST', body: queryArg.body }),
        invalidatesTags: ['Fleet'],
      }),
      listBreakdowns: build.query<ListBreakdownsApiResponse, ListBreakdownsApiArg>({
        query: (queryArg) => ({
          url: `/breakdowns`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            view: queryArg.view,
            status: queryArg.status,
            officeId: queryArg.officeId,
            vehicleId: queryArg.vehicleId,
          },
        }),
        providesTags: ['Fleet'],
      }),
      getBreakdown: build.query<GetBreakdownApiResponse, GetBreakdownApiArg>({
        query: (queryArg) => ({ url: `/breakdowns/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ['Fleet'],
      }),
      createBreakdownMessage: build.mutation<CreateBreakdownMessageApiResponse, CreateBreakdownMessageApiArg>({
        query: (queryArg) => ({
          url: `/breakdowns/${encodeURIComponent(String(queryArg.id))}/messages`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Fleet'],
      }),
      acknowledgeBreakdown: build.mutation<AcknowledgeBreakdownApiResponse, AcknowledgeBreakdownApiArg>({
        query: (queryArg) => ({
          url: `/breakdowns/${encodeURIComponent(String(queryArg.id))}/acknowledge`,
          method: 'POST',
        }),
        invalidatesTags: ['Fleet'],
      }),
      dispatchHelp: build.mutation<DispatchHelpApiResponse, DispatchHelpApiArg>({
        query: (queryArg) => ({
          url: `/breakdowns/${encodeURIComponent(String(queryArg.id))}/dispatch`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Fleet'],
      }),
      changeHelper: build.mutation<ChangeHelperApiResponse, ChangeHelperApiArg>({
        query: (queryArg) => ({
          url: `/breakdowns/${encodeURIComponent(String(queryArg.id))}/helper`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Fleet'],
      }),
      resolveBreakdown: build.mutation<ResolveBreakdownApiResponse, ResolveBreakdownApiArg>({
        query: (queryArg) => ({
          url: `/breakdowns/${encodeURIComponent(String(queryArg.id))}/resolve`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Fleet'],
      }),
      closeBreakdown: build.mutation<CloseBreakdownApiResponse, CloseBreakdownApiArg>({
        query: (queryArg) => ({ url: `/breakdowns/${encodeURIComponent(String(queryArg.id))}/close`, method: 'POST' }),
        invalidatesTags: ['Fleet'],
      }),
      withdrawBreakdown: build.mutation<WithdrawBreakdownApiResponse, WithdrawBreakdownApiArg>({
        query: (queryArg) => ({
          url: `/breakdowns/${encodeURIComponent(String(queryArg.id))}/withdraw`,
          method: 'POST',
        }),
        invalidatesTags: ['Fleet'],
      }),
      listAdminVehicles: build.query<ListAdminVehiclesApiResponse, ListAdminVehiclesApiArg>({
        query: (queryArg) => ({
          url: `/admin/vehicles`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            status: queryArg.status,
            officeId: queryArg.officeId,
            search: queryArg.search,
            active: queryArg.active,
          },
        }),
        providesTags: ['Vehicles'],
      }),
      createVehicle: build.mutation<CreateVehicleApiResponse, CreateVehicleApiArg>({
        query: (queryArg) => ({ url: `/admin/vehicles`, method: 'POST', body: queryArg.body }),
        invalidatesTags: ['Vehicles'],
      }),
      getAdminVehicle: build.query<GetAdminVehicleApiResponse, GetAdminVehicleApiArg>({
        query: (queryArg) => ({ url: `/admin/vehicles/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ['Vehicles'],
      }),
      updateVehicle: build.mutation<UpdateVehicleApiResponse, UpdateVehicleApiArg>({
        query: (queryArg) => ({
          url: `/admin/vehicles/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['Vehicles'],
      }),
      getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ['Users'],
      }),
      listUsers: build.query<ListUsersApiResponse, ListUsersApiArg>({
        query: (queryArg) => ({
          url: `/admin/users`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            search: queryArg.search,
            role: queryArg.role,
            officeId: queryArg.officeId,
            active: queryArg.active,
            missing: queryArg.missing,
          },
        }),
        providesTags: ['Users'],
      }),
      createUser: build.mutation<CreateUserApiResponse, CreateUserApiArg>({
        query: (queryArg) => ({ url: `/admin/users`, method: 'POST', body: queryArg.body }),
        invalidatesTags: ['Users'],
      }),
      getUser: build.query<GetUserApiResponse, GetUserApiArg>({
        query: (queryArg) => ({ url: `/admin/users/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ['Users'],
      }),
      updateUser: build.mutation<UpdateUserApiResponse, UpdateUserApiArg>({
        query: (queryArg) => ({
          url: `/admin/users/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['Users'],
      }),
      getOpenWork: build.query<GetOpenWorkApiResponse, GetOpenWorkApiArg>({
        query: (queryArg) => ({ url: `/admin/users/${encodeURIComponent(String(queryArg.id))}/open-work` }),
        providesTags: ['Users'],
      }),
      resetUserPassword: build.mutation<ResetUserPasswordApiResponse, ResetUserPasswordApiArg>({
        query: (queryArg) => ({
          url: `/admin/users/${encodeURIComponent(String(queryArg.id))}/password-reset`,
          method: 'POST',
        }),
        invalidatesTags: ['Users'],
      }),
      listAuditEvents: build.query<ListAuditEventsApiResponse, ListAuditEventsApiArg>({
        query: (queryArg) => ({
          url: `/admin/audit-events`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            action: queryArg.action,
            userId: queryArg.userId,
            to: queryArg.to,
          },
        }),
        providesTags: ['Audit'],
      }),
      getAdminOverview: build.query<GetAdminOverviewApiResponse, GetAdminOverviewApiArg>({
        query: () => ({ url: `/admin/overview` }),
        providesTags: ['Admin'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type OpenLiveSocketApiResponse = unknown;
export type OpenLiveSocketApiArg = void;
export type GetHealthApiResponse = /** status 200 Success */ {
  status: 'ok';
};
export type GetHealthApiArg = void;
export type GetOpenApiDocumentApiResponse = /** status 200 Success */ {
  [key: string]: unknown;
};
export type GetOpenApiDocumentApiArg = void;
export type SignInApiResponse = /** status 200 Success */ Tokens;
export type SignInApiArg = {
  body: {
    login: string;
    password: string;
  };
};
export type RefreshSessionApiResponse = /** status 200 Success */ Tokens;
export type RefreshSessionApiArg = {
  body: {
    refreshToken: string;
  };
};
export type SignOutApiResponse = /** status 200 Success */ {};
export type SignOutApiArg = void;
export type ChangePasswordApiResponse = /** status 200 Success */ Tokens;
export type ChangePasswordApiArg = {
  body: {
    currentPassword: string;
    newPassword: string;
  };
};
export type GetHomeSummaryApiResponse = /** status 200 Success */ HomeSummary;
export type GetHomeSummaryApiArg = void;
export type ListNotificationsApiResponse = /** status 200 Success */ {
  items: Notification[];
  nextCursor: string | null;
};
export type ListNotificationsApiArg = {
  cursor?: string;
  limit?: number;
  module?: NotificationModule;
  isUnread?: boolean;
};
export type GetUnreadCountsApiResponse = /** status 200 Success */ UnreadCounts;
export type GetUnreadCountsApiArg = void;
export type MarkNotificationsReadApiResponse = /** status 200 Success */ UnreadCounts;
export type MarkNotificationsReadApiArg = {
  body: {
    /** Without it, every notification is marked. */
    recordId?: string;
  };
};
export type UploadPhotoApiResponse =
  /** status 200 Replay of an earlier request */ Photo | /** status 201 Created */ Photo;
export type UploadPhotoApiArg = {
  body: {
    clientId: string;
    recordType: PhotoRecordType;
    recordId: string;
    file: Blob;
  };
};
export type GetPhotoApiResponse = /** status 200 File */ Blob;
export type GetPhotoApiArg = {
  id: string;
  size?: 'full' | 'thumbnail';
};
export type ReadPassPhotoApiResponse = /** status 200 Success */ PassReading;
export type ReadPassPhotoApiArg = {
  body: {
    file: Blob;
  };
};
export type UpsertPassesApiResponse = /** status 200 Success */ PassUpsertCounts;
export type UpsertPassesApiArg = {
  body: {
    passes: {
      passNo: string;
      issuedAt: string;
      validUntil: string;
      mineral: string;
      quantityTonnes: number;
      vehicleRegNo: string;
      origin: string;
      destination: string;
      status?: PassStatus;
    }[];
  };
};
export type GetPassApiResponse = /** status 200 Success */ TransitPass;
export type GetPassApiArg = {
  passNo: string;
};
export type PreviewVerdictApiResponse = /** status 200 Success */ VerdictPreview;
export type PreviewVerdictApiArg = {
  body: {
    passNo: string;
    seenVehicleRegNo: string;
    /** Absent when the load was not weighed. */
    observedQuantityTonnes?: number | null;
    remark?: string;
    /** Recording it needs a remark. */
    isFlaggedByOperator?: boolean;
  };
};
export type CreateVerificationApiResponse =
  /** status 200 Replay of an earlier request */ Verification | /** status 201 Created */ Verification;
export type CreateVerificationApiArg = {
  body: {
    passNo: string;
    seenVehicleRegNo: string;
    /** Absent when the load was not weighed. */
    observedQuantityTonnes?: number | null;
    remark?: string;
    /** Recording it needs a remark. */
    isFlaggedByOperator?: boolean;
    clientId: string;
    capturedAt?: string;
    /** The operator recorded it without seeing a verdict. */
    isPendingCheck?: boolean;
  };
};
export type ListVerificationsApiResponse = /** status 200 Success */ {
  items: Verification[];
  nextCursor: string | null;
};
export type ListVerificationsApiArg = {
  view?: VerificationView;
  officeId?: string;
  from?: string;
  to?: string;
  verdict?: VerdictFilter;
  reviewStatus?: ReviewStatus;
  /** Any part of the pass number or of the seen registration. */
  search?: string;
  cursor?: string;
  limit?: number;
};
export type GetVerificationCountsApiResponse = /** status 200 Success */ VerificationCounts;
export type GetVerificationCountsApiArg = {
  view?: VerificationView;
  officeId?: string;
  from?: string;
  to?: string;
};
export type GetVerificationApiResponse = /** status 200 Success */ Verification;
export type GetVerificationApiArg = {
  id: string;
};
export type ReviewVerificationApiResponse = /** status 200 Success */ Verification;
export type ReviewVerificationApiArg = {
  id: string;
  body: {
    note: string;
  };
};
export type ListCheckpostsApiResponse = /** status 200 Success */ {
  items: Checkpost[];
  nextCursor: string | null;
};
export type ListCheckpostsApiArg = {
  cursor?: string;
  limit?: number;
  search?: string;
  active?: boolean;
  officeId?: string;
};
export type CreateCheckpostApiResponse =
  /** status 200 Replay of an earlier request */ Checkpost | /** status 201 Created */ Checkpost;
export type CreateCheckpostApiArg = {
  body: {
    name: string;
    district: string;
    lat?: number | null;
    lng?: number | null;
    officeId: string;
    clientId: string;
  };
};
export type GetCheckpostApiResponse = /** status 200 Success */ Checkpost;
export type GetCheckpostApiArg = {
  id: string;
};
export type UpdateCheckpostApiResponse = /** status 200 Success */ Checkpost;
export type UpdateCheckpostApiArg = {
  id: string;
  body: {
    name?: string;
    district?: string;
    lat?: number | null;
    lng?: number | null;
    officeId?: string;
    active?: boolean;
  };
};
export type ListApiKeysApiResponse = /** status 200 Success */ {
  items: ApiKey[];
  nextCursor: string | null;
};
export type ListApiKeysApiArg = {
  cursor?: string;
  limit?: number;
};
export type CreateApiKeyApiResponse =
  /** status 200 Replay of an earlier request */ CreatedApiKey | /** status 201 Created */ CreatedApiKey;
export type CreateApiKeyApiArg = {
  body: {
    clientId: string;
    name: string;
  };
};
export type UpdateApiKeyApiResponse = /** status 200 Success */ ApiKey;
export type UpdateApiKeyApiArg = {
  id: string;
  body: {
    name?: string;
    /** Revokes the key. A revocation is final. */
    active?: boolean;
  };
};
export type CreateGrievanceApiResponse =
  /** status 200 Replay of an earlier request */ Grievance | /** status 201 Created */ Grievance;
export type CreateGrievanceApiArg = {
  body: {
    clientId: string;
    capturedAt?: string;
    category: GrievanceCategory;
    subject: string;
    description: string;
    isConfidential?: boolean;
  };
};
export type ListGrievancesApiResponse = /** status 200 Success */ {
  items: GrievanceSummary[];
  nextCursor: string | null;
};
export type ListGrievancesApiArg = {
  cursor?: string;
  limit?: number;
  view?: GrievanceView;
  officeId?: string;
  category?: GrievanceCategory;
  /** The first local date of creation to include. */
  from?: string;
  to?: string;
  /** A resolution range also sorts by resolution time. */
  resolvedFrom?: string;
  resolvedTo?: string;
  status?: GrievanceStatusFilter;
  search?: string;
};
export type GetGrievanceCountsApiResponse = /** status 200 Success */ GrievanceCounts;
export type GetGrievanceCountsApiArg = {
  view?: GrievanceView;
  officeId?: string;
  category?: GrievanceCategory;
  /** The first local date of creation to include. */
  from?: string;
  to?: string;
  /** A resolution range also sorts by resolution time. */
  resolvedFrom?: string;
  resolvedTo?: string;
};
export type GetGrievanceApiResponse = /** status 200 Success */ Grievance;
export type GetGrievanceApiArg = {
  id: string;
};
export type ListGrievanceEventsApiResponse = /** status 200 Success */ {
  items: GrievanceEvent[];
  nextCursor: string | null;
};
export type ListGrievanceEventsApiArg = {
  id: string;
  cursor?: string;
  limit?: number;
};
export type CreateGrievanceCommentApiResponse =
  /** status 200 Replay of an earlier request */ GrievanceEvent | /** status 201 Created */ GrievanceEvent;
export type CreateGrievanceCommentApiArg = {
  id: string;
  body: {
    clientId: string;
    capturedAt?: string;
    text: string;
  };
};
export type ListGrievanceAssigneesApiResponse = /** status 200 Success */ {
  items: Official[];
};
export type ListGrievanceAssigneesApiArg = {
  id: string;
  search?: string;
};
export type AssignGrievanceApiResponse = /** status 200 Success */ Grievance;
export type AssignGrievanceApiArg = {
  id: string;
  body: {
    assignedTo: string;
  };
};
export type StartGrievanceApiResponse = /** status 200 Success */ Grievance;
export type StartGrievanceApiArg = {
  id: string;
};
export type ResolveGrievanceApiResponse = /** status 200 Success */ Grievance;
export type ResolveGrievanceApiArg = {
  id: string;
  body: {
    resolutionNote: string;
  };
};
export type ReopenGrievanceApiResponse = /** status 200 Success */ Grievance;
export type ReopenGrievanceApiArg = {
  id: string;
  body: {
    reason: string;
  };
};
export type CloseGrievanceApiResponse = /** status 200 Success */ Grievance;
export type CloseGrievanceApiArg = {
  id: string;
};
export type CreateInspectionApiResponse =
  /** status 200 Replay of an earlier request */ Inspection | /** status 201 Created */ Inspection;
export type CreateInspectionApiArg = {
  body: {
    clientId: string;
    capturedAt?: string;
    siteName: string;
    siteType: SiteType;
    scheduledDate: string;
    inspectorId: string;
    lat?: number;
    lng?: number;
  };
};
export type ListInspectionsApiResponse = /** status 200 Success */ {
  items: InspectionSummary[];
  nextCursor: string | null;
};
export type ListInspectionsApiArg = {
  cursor?: string;
  limit?: number;
  view?: InspectionView;
  status?: InspectionStatusFilter;
  officeId?: string;
  /** Bounds the completion date, or else the scheduled date. */
  from?: string;
  to?: string;
  search?: string;
};
export type GetInspectionScheduleApiResponse = /** status 200 Success */ {
  items: Inspection[];
};
export type GetInspectionScheduleApiArg = void;
export type ListInspectorsApiResponse = /** status 200 Success */ {
  items: Official[];
};
export type ListInspectorsApiArg = {
  search?: string;
};
export type ListInspectionSitesApiResponse = /** status 200 Success */ {
  items: InspectionSite[];
};
export type ListInspectionSitesApiArg = void;
export type GetInspectionApiResponse = /** status 200 Success */ Inspection;
export type GetInspectionApiArg = {
  id: string;
};
export type RecordFindingsApiResponse = /** status 200 Success */ Inspection;
export type RecordFindingsApiArg = {
  id: string;
  body: {
    clientId: string;
    capturedAt?: string;
    checklist: {
      item: string;
      hindiItem?: string;
      result: ChecklistResult;
    }[];
    remarks?: string;
    followUpDate?: string;
    lat?: number;
    lng?: number;
    accuracyMetres?: number;
  };
};
export type CancelInspectionApiResponse = /** status 200 Success */ Inspection;
export type CancelInspectionApiArg = {
  id: string;
};
export type ListChecklistTemplatesApiResponse = /** status 200 Success */ {
  items: ChecklistTemplate[];
  nextCursor: string | null;
};
export type ListChecklistTemplatesApiArg = void;
export type ListAdminChecklistTemplatesApiResponse = /** status 200 Success */ {
  items: ChecklistTemplate[];
  nextCursor: string | null;
};
export type ListAdminChecklistTemplatesApiArg = void;
export type GetChecklistTemplateApiResponse = /** status 200 Success */ ChecklistTemplate;
export type GetChecklistTemplateApiArg = {
  id: SiteType;
};
export type UpdateChecklistTemplateApiResponse = /** status 200 Success */ ChecklistTemplate;
export type UpdateChecklistTemplateApiArg = {
  id: SiteType;
  body: {
    items: {
      item: string;
      hindiItem?: string;
    }[];
  };
};
export type ListLeaveRequestsApiResponse = /** status 200 Success */ {
  items: LeaveSummary[];
  nextCursor: string | null;
};
export type ListLeaveRequestsApiArg = {
  cursor?: string;
  limit?: number;
  status?: LeaveStatus;
};
export type CreateLeaveRequestApiResponse =
  /** status 200 Replay of an earlier request */ LeaveRequest | /** status 201 Created */ LeaveRequest;
export type CreateLeaveRequestApiArg = {
  body: {
    clientId: string;
    capturedAt?: string;
    leaveTypeId: string;
    startDate: string;
    endDate: string;
    halfDay?: boolean;
    reason: string;
  };
};
export type GetLeaveRequestApiResponse = /** status 200 Success */ LeaveRequest;
export type GetLeaveRequestApiArg = {
  id: string;
};
export type ListLeaveApprovalsApiResponse = /** status 200 Success */ {
  items: LeaveApproval[];
  nextCursor: string | null;
};
export type ListLeaveApprovalsApiArg = {
  cursor?: string;
  limit?: number;
  view?: ApprovalView;
};
export type ApproveLeaveRequestApiResponse = /** status 200 Success */ LeaveRequest;
export type ApproveLeaveRequestApiArg = {
  id: string;
};
export type RejectLeaveRequestApiResponse = /** status 200 Success */ LeaveRequest;
export type RejectLeaveRequestApiArg = {
  id: string;
  body: {
    remark: string;
  };
};
export type RevokeLeaveRequestApiResponse = /** status 200 Success */ LeaveRequest;
export type RevokeLeaveRequestApiArg = {
  id: string;
  body: {
    remark: string;
  };
};
export type CancelLeaveRequestApiResponse = /** status 200 Success */ LeaveRequest;
export type CancelLeaveRequestApiArg = {
  id: string;
};
export type ListLeaveTypesApiResponse = /** status 200 Success */ {
  items: LeaveType[];
  nextCursor: string | null;
};
export type ListLeaveTypesApiArg = void;
export type ListAllLeaveTypesApiResponse = /** status 200 Success */ {
  items: LeaveType[];
  nextCursor: string | null;
};
export type ListAllLeaveTypesApiArg = void;
export type CreateLeaveTypeApiResponse =
  /** status 200 Replay of an earlier request */ LeaveType | /** status 201 Created */ LeaveType;
export type CreateLeaveTypeApiArg = {
  body: {
    name: string;
    annualQuota: number;
    allowHalfDay: boolean;
    clientId: string;
  };
};
export type GetLeaveTypeApiResponse = /** status 200 Success */ LeaveType;
export type GetLeaveTypeApiArg = {
  id: string;
};
export type UpdateLeaveTypeApiResponse = /** status 200 Success */ LeaveType;
export type UpdateLeaveTypeApiArg = {
  id: string;
  body: {
    name?: string;
    annualQuota?: number;
    allowHalfDay?: boolean;
    active?: boolean;
  };
};
export type ListLeaveBalancesApiResponse = /** status 200 Success */ {
  items: LeaveBalance[];
  nextCursor: string | null;
};
export type ListLeaveBalancesApiArg = {
  /** Defaults to the current year. */
  year?: number;
};
export type ListUserLeaveBalancesApiResponse = /** status 200 Success */ {
  items: LeaveBalance[];
  nextCursor: string | null;
};
export type ListUserLeaveBalancesApiArg = {
  /** Defaults to the current year. */
  year?: number;
  userId: string;
};
export type SetLeaveBalanceApiResponse = /** status 200 Success */ LeaveBalance;
export type SetLeaveBalanceApiArg = {
  body: {
    userId: string;
    leaveTypeId: string;
    year: number;
    /** Null returns to the leave type's quota. */
    quota: number | null;
    /** Without it, the stored value stays. */
    openingUsedDays?: number;
  };
};
export type ListHolidaysApiResponse = /** status 200 Success */ {
  items: Holiday[];
  nextCursor: string | null;
};
export type ListHolidaysApiArg = {
  /** Defaults to the current year. */
  year?: number;
};
export type ListAllHolidaysApiResponse = /** status 200 Success */ {
  items: Holiday[];
  nextCursor: string | null;
};
export type ListAllHolidaysApiArg = {
  /** Defaults to the current year. */
  year?: number;
};
export type CreateHolidayApiResponse =
  /** status 200 Replay of an earlier request */ Holiday | /** status 201 Created */ Holiday;
export type CreateHolidayApiArg = {
  body: {
    date: string;
    name: string;
    officeId?: string | null;
    clientId: string;
  };
};
export type GetHolidayApiResponse = /** status 200 Success */ Holiday;
export type GetHolidayApiArg = {
  id: string;
};
export type UpdateHolidayApiResponse = /** status 200 Success */ Holiday;
export type UpdateHolidayApiArg = {
  id: string;
  body: {
    date?: string;
    name?: string;
    officeId?: string | null;
    active?: boolean;
  };
};
export type GetDashboardApiResponse = /** status 200 Success */ Dashboard;
export type GetDashboardApiArg = {
  from?: string;
  to?: string;
  officeId?: string;
};
export type ListDashboardOfficesApiResponse = /** status 200 Success */ {
  items: DashboardOffice[];
};
export type ListDashboardOfficesApiArg = void;
export type GetOfficeComparisonApiResponse = /** status 200 Success */ OfficeComparison;
export type GetOfficeComparisonApiArg = {
  from?: string;
  to?: string;
};
export type GetExportApiResponse = /** status 200 File */ Blob;
export type GetExportApiArg = {
  kind: ExportKind;
  from?: string;
  to?: string;
  officeId?: string;
};
export type ListOfficesApiResponse = /** status 200 Success */ {
  items: Office[];
  nextCursor: string | null;
};
export type ListOfficesApiArg = {
  cursor?: string;
  limit?: number;
  search?: string;
  active?: boolean;
};
export type CreateOfficeApiResponse =
  /** status 200 Replay of an earlier request */ Office | /** status 201 Created */ Office;
export type CreateOfficeApiArg = {
  body: {
    name: string;
    district: string;
    lat?: number | null;
    lng?: number | null;
    phone?: string | null;
    clientId: string;
  };
};
export type GetOfficeApiResponse = /** status 200 Success */ Office;
export type GetOfficeApiArg = {
  id: string;
};
export type UpdateOfficeApiResponse = /** status 200 Success */ Office;
export type UpdateOfficeApiArg = {
  id: string;
  body: {
    name?: string;
    district?: string;
    lat?: number | null;
    lng?: number | null;
    phone?: string | null;
    active?: boolean;
  };
};
export type IssueOfficePasswordsApiResponse = /** status 200 File */ Blob;
export type IssueOfficePasswordsApiArg = {
  id: string;
};
export type ImportFileApiResponse = /** status 200 Success */ ImportResult;
export type ImportFileApiArg = {
  kind: 'offices' | 'checkposts' | 'vehicles' | 'users' | 'holidays' | 'leave-balances' | 'passes';
  dryRun?: boolean;
  body: {
    file: Blob;
  };
};
export type GetImportTemplateApiResponse = /** status 200 File */ Blob;
export type GetImportTemplateApiArg = {
  kind: 'offices' | 'checkposts' | 'vehicles' | 'users' | 'holidays' | 'leave-balances' | 'passes';
};
export type ListVehiclesApiResponse = /** status 200 Success */ {
  items: Vehicle[];
  nextCursor: string | null;
};
export type ListVehiclesApiArg = {
  cursor?: string;
  limit?: number;
  status?: VehicleStatus;
  officeId?: string;
  search?: string;
};
export type GetFleetBoardApiResponse = /** status 200 Success */ FleetBoard;
export type GetFleetBoardApiArg = void;
export type GetVehicleApiResponse = /** status 200 Success */ Vehicle;
export type GetVehicleApiArg = {
  id: string;
};
export type ChangeVehicleStatusApiResponse = /** status 200 Success */ Vehicle;
export type ChangeVehicleStatusApiArg = {
  id: string;
  body: {
    status: 'Available' | 'OnDuty';
    lat?: number | null;
    lng?: number | null;
  };
};
export type RecordVehiclePositionApiResponse = /** status 200 Success */ Vehicle;
export type RecordVehiclePositionApiArg = {
  id: string;
  body: {
    lat: number;
    lng: number;
  };
};
export type ReleaseVehicleApiResponse = /** status 200 Success */ Vehicle;
export type ReleaseVehicleApiArg = {
  id: string;
};
export type CreateBreakdownApiResponse =
  /** status 200 Replay of an earlier request */ Breakdown | /** status 201 Created */ Breakdown;
export type CreateBreakdownApiArg = {
  body: {
    clientId: string;
    capturedAt?: string;
    vehicleId: string;
    issueType: IssueType;
    description: string;
    odometer: number;
    lat?: number | null;
    lng?: number | null;
    /** Required without `lat` and `lng`. */
    locationText?: string | null;
  };
};
export type ListBreakdownsApiResponse = /** status 200 Success */ {
  items: BreakdownSummary[];
  nextCursor: string | null;
};
export type ListBreakdownsApiArg = {
  cursor?: string;
  limit?: number;
  view?: 'all' | 'mine';
  status?: BreakdownStatusFilter;
  officeId?: string;
  vehicleId?: string;
};
export type GetBreakdownApiResponse = /** status 200 Success */ Breakdown;
export type GetBreakdownApiArg = {
  id: string;
};
export type CreateBreakdownMessageApiResponse =
  /** status 200 Replay of an earlier request */ BreakdownMessage | /** status 201 Created */ BreakdownMessage;
export type CreateBreakdownMessageApiArg = {
  id: string;
  body: {
    clientId: string;
    capturedAt?: string;
    text: string;
  };
};
export type AcknowledgeBreakdownApiResponse = /** status 200 Success */ Breakdown;
export type AcknowledgeBreakdownApiArg = {
  id: string;
};
export type DispatchHelpApiResponse = /** status 200 Success */ Breakdown;
export type DispatchHelpApiArg = {
  id: string;
  body: {
    helperName: string;
    etaNote: string;
    helperPhone?: string | null;
  };
};
export type ChangeHelperApiResponse = /** status 200 Success */ Breakdown;
export type ChangeHelperApiArg = {
  id: string;
  body: {
    helperName: string;
    etaNote: string;
    helperPhone?: string | null;
  };
};
export type ResolveBreakdownApiResponse = /** status 200 Success */ Breakdown;
export type ResolveBreakdownApiArg = {
  id: string;
  body: {
    vehicleStatus: 'Available' | 'UnderRepair';
  };
};
export type CloseBreakdownApiResponse = /** status 200 Success */ Breakdown;
export type CloseBreakdownApiArg = {
  id: string;
};
export type WithdrawBreakdownApiResponse = /** status 200 Success */ Breakdown;
export type WithdrawBreakdownApiArg = {
  id: string;
};
export type ListAdminVehiclesApiResponse = /** status 200 Success */ {
  items: AdminVehicle[];
  nextCursor: string | null;
};
export type ListAdminVehiclesApiArg = {
  cursor?: string;
  limit?: number;
  status?: VehicleStatus;
  officeId?: string;
  search?: string;
  active?: boolean;
};
export type CreateVehicleApiResponse =
  /** status 200 Replay of an earlier request */ AdminVehicle | /** status 201 Created */ AdminVehicle;
export type CreateVehicleApiArg = {
  body: {
    regNo: string;
    type: string;
    officeId: string;
    clientId: string;
  };
};
export type GetAdminVehicleApiResponse = /** status 200 Success */ AdminVehicle;
export type GetAdminVehicleApiArg = {
  id: string;
};
export type UpdateVehicleApiResponse = /** status 200 Success */ AdminVehicle;
export type UpdateVehicleApiArg = {
  id: string;
  body: {
    regNo?: string;
    type?: string;
    officeId?: string;
    active?: boolean;
  };
};
export type GetProfileApiResponse = /** status 200 Success */ Profile;
export type GetProfileApiArg = void;
export type ListUsersApiResponse = /** status 200 Success */ {
  items: User[];
  nextCursor: string | null;
};
export type ListUsersApiArg = {
  cursor?: string;
  limit?: number;
  search?: string;
  role?: Role;
  officeId?: string;
  active?: boolean;
  /** Active users who lack this. */
  missing?: 'approver' | 'password';
};
export type CreateUserApiResponse =
  /** status 200 Replay of an earlier request */ CreatedUser | /** status 201 Created */ CreatedUser;
export type CreateUserApiArg = {
  body: {
    employeeCode: string;
    fullName: string;
    phone?: string | null;
    roles: Role[];
    hasStatewideScope?: boolean;
    officeId: string;
    checkpostId?: string | null;
    vehicleId?: string | null;
    approverId?: string | null;
    clientId: string;
  };
};
export type GetUserApiResponse = /** status 200 Success */ User;
export type GetUserApiArg = {
  id: string;
};
export type UpdateUserApiResponse = /** status 200 Success */ User;
export type UpdateUserApiArg = {
  id: string;
  body: {
    employeeCode?: string;
    fullName?: string;
    phone?: string | null;
    roles?: Role[];
    hasStatewideScope?: boolean;
    officeId?: string;
    checkpostId?: string | null;
    vehicleId?: string | null;
    approverId?: string | null;
    active?: boolean;
    /** The official who takes over the user's open work and reporting staff. */
    successorId?: string;
  };
};
export type GetOpenWorkApiResponse = /** status 200 Success */ {
  hasOpenWork: boolean;
};
export type GetOpenWorkApiArg = {
  id: string;
};
export type ResetUserPasswordApiResponse = /** status 200 Success */ {
  temporaryPassword: string;
};
export type ResetUserPasswordApiArg = {
  id: string;
};
export type ListAuditEventsApiResponse = /** status 200 Success */ {
  items: AuditEvent[];
  nextCursor: string | null;
};
export type ListAuditEventsApiArg = {
  cursor?: string;
  limit?: number;
  action?: AuditAction;
  /** Events by this user, or about their profile or account. */
  userId?: string;
  /** The last local date to include. */
  to?: string;
};
export type GetAdminOverviewApiResponse = /** status 200 Success */ AdminOverview;
export type GetAdminOverviewApiArg = void;
export type LiveEvent = {
  type:
    | 'notification.created'
    | 'verification.updated'
    | 'grievance.updated'
    | 'leave.updated'
    | 'breakdown.updated'
    | 'vehicle.updated'
    | 'inspection.updated';
  id: string;
  status: string;
};
export type ProblemCode =
  | 'MALFORMED_REQUEST'
  | 'UNAUTHENTICATED'
  | 'INVALID_CREDENTIALS'
  | 'TEMPORARY_PASSWORD_EXPIRED'
  | 'FORBIDDEN'
  | 'PASSWORD_CHANGE_REQUIRED'
  | 'NOT_FOUND'
  | 'PROFILE_NOT_FOUND'
  | 'CLIENT_ID_CONFLICT'
  | 'INVALID_STATE'
  | 'PAYLOAD_TOO_LARGE'
  | 'VALIDATION_FAILED'
  | 'TOO_MANY_REQUESTS'
  | 'INTERNAL_ERROR'
  | 'STORAGE_UNAVAILABLE'
  | 'EXPORT_TOO_LARGE'
  | 'PHOTO_LIMIT_REACHED'
  | 'PHOTO_UNREADABLE'
  | 'IMPORT_INVALID'
  | 'IMPORT_EMPTY'
  | 'IMPORT_NOT_UTF8'
  | 'IMPORT_UNREADABLE'
  | 'IMPORT_SEVERAL_SHEETS'
  | 'IMPORT_FORMULA_ERROR'
  | 'IMPORT_TOO_MANY_ROWS'
  | 'IMPORT_TOO_COMPLEX'
  | 'IMPORT_INTERRUPTED'
  | 'NO_PASSWORDS_TO_ISSUE'
  | 'BREAKDOWN_ALREADY_OPEN'
  | 'VEHICLE_HAS_OPEN_BREAKDOWN'
  | 'OCR_BUSY'
  | 'OCR_FAILED'
  | 'NO_CHECKPOST'
  | 'REOPEN_PERIOD_ENDED'
  | 'NO_CONFIDENTIAL_HANDLER'
  | 'LEAVE_OVERLAP'
  | 'INSUFFICIENT_BALANCE'
  | 'NO_WORKING_DAYS'
  | 'NO_APPROVER'
  | 'HALF_DAY_NOT_ALLOWED'
  | 'LEAVE_STARTS_TOO_EARLY'
  | 'LEAVE_ENDS_BEFORE_START'
  | 'LEAVE_ENDS_TOO_LATE'
  | 'SUCCESSOR_REQUIRED'
  | 'LAST_ADMIN';
export type FieldError = {
  field: string;
  code:
    | 'REQUIRED'
    | 'INVALID'
    | 'TOO_SHORT'
    | 'TOO_LONG'
    | 'TOO_SMALL'
    | 'TOO_LARGE'
    | 'ALREADY_EXISTS'
    | 'INCORRECT'
    | 'UNCHANGED';
  limit?: number;
};
export type RowError = {
  /** As a spreadsheet numbers it, counting title and empty rows. */
  row: number;
  /** The heading in the template. Absent for the whole row. */
  column?: string;
  cause:
    | 'MISSING_COLUMN'
    | 'DUPLICATE_COLUMN'
    | 'TOO_MANY_CELLS'
    | 'UNBALANCED_QUOTE'
    | 'DUPLICATE'
    | 'REQUIRED'
    | 'INVALID'
    | 'TOO_SHORT'
    | 'TOO_LONG'
    | 'TOO_SMALL'
    | 'TOO_LARGE'
    | 'GARBLED_TEXT'
    | 'FORMULA_ERROR'
    | 'UNEXPECTED_DATE'
    | 'ROUNDED_NUMBER'
    | 'INVALID_NUMBER'
    | 'AMBIGUOUS_NUMBER'
    | 'INVALID_DATE'
    | 'MONTH_FIRST_DATE'
    | 'ENDS_BEFORE_START'
    | 'UNKNOWN_ROLE'
    | 'UNKNOWN_STATUS'
    | 'NOT_FOUND'
    | 'INACTIVE'
    | 'INVALID_APPROVER'
    | 'VEHICLE_TAKEN'
    | 'REFUSED';
  value?: string;
  limit?: number;
  /** For DUPLICATE, the first row with the value. */
  otherRow?: number;
  /** For REFUSED, the problem code of the rule. */
  problemCode?: string;
};
export type Problem = {
  type: string;
  title: string;
  status: number;
  detail: string;
  code: ProblemCode;
  errors?: FieldError[];
  /** For IMPORT_INVALID, up to 100 errors. */
  rowErrors?: RowError[];
  /** Values that the message for `code` refers to. */
  parameters?: {
    [key: string]: string | number;
  };
};
export type Tokens = {
  accessToken: string;
  refreshToken: string;
};
export type SetupStep =
  | 'offices'
  | 'checkposts'
  | 'vehicles'
  | 'users'
  | 'statewideOfficial'
  | 'approvers'
  | 'passwords'
  | 'leaveTypes'
  | 'holidays'
  | 'passes';
export type AdminOverview = {
  /** Active records only. */
  counts: {
    users: number;
    offices: number;
    checkposts: number;
    vehicles: number;
    leaveTypes: number;
    /** In the current year. */
    holidays: number;
    checklists: number;
    apiKeys: number;
  };
  setupSteps: {
    name: SetupStep;
    isDone: boolean;
  }[];
};
export type EtpOverview = {
  /** Null unless the caller is an operator. */
  checkpostCountToday: number | null;
  /** Null unless the caller is an official. */
  openReviewCount: number | null;
};
export type IssueType = 'engine' | 'tyre' | 'electrical' | 'accident' | 'other';
export type BreakdownStatus = 'Reported' | 'Acknowledged' | 'Dispatched' | 'Resolved' | 'Closed';
export type BreakdownAction =
  'message' | 'acknowledge' | 'dispatch' | 'changeHelper' | 'resolve' | 'close' | 'withdraw';
export type BreakdownSummary = {
  id: string;
  vehicleId: string;
  vehicleRegNo: string;
  driverId: string;
  driverName: string;
  driverPhone: string | null;
  officeId: string;
  issueType: IssueType;
  description: string;
  odometer: number;
  lat: number | null;
  lng: number | null;
  locationText: string | null;
  status: BreakdownStatus;
  helperName: string | null;
  helperPhone: string | null;
  etaNote: string | null;
  createdAt: string;
  acknowledgedAt: string | null;
  dispatchedAt: string | null;
  /** Null in a Closed report that the driver withdrew. */
  resolvedAt: string | null;
  closedAt: string | null;
  updatedAt: string;
  allowedActions: BreakdownAction[];
};
export type FleetOverview = {
  vehicleCount: number;
  openBreakdownCount: number;
  latestBreakdown: BreakdownSummary | null;
};
export type VehicleStatus = 'Available' | 'OnDuty' | 'BrokenDown' | 'UnderRepair';
export type OpenBreakdown = {
  id: string;
  status: BreakdownStatus;
  issueType: IssueType;
  etaNote: string | null;
};
export type VehicleAction = 'changeStatus' | 'report' | 'release';
export type Vehicle = {
  id: string;
  regNo: string;
  type: string;
  officeId: string;
  officeName: string;
  officeLat: number | null;
  officeLng: number | null;
  driverId: string | null;
  driverName: string | null;
  driverPhone: string | null;
  status: VehicleStatus;
  statusChangedAt: string | null;
  lastLat: number | null;
  lastLng: number | null;
  positionAt: string | null;
  lastOdometer: number | null;
  openBreakdown: OpenBreakdown | null;
  updatedAt: string;
  active: boolean;
  allowedActions: VehicleAction[];
};
export type GrievanceCategory =
  'pay' | 'leave' | 'transfer' | 'facilities' | 'equipment' | 'safety' | 'conduct' | 'other';
export type GrievanceStatus = 'Submitted' | 'Assigned' | 'InProgress' | 'Resolved' | 'Closed' | 'Reopened';
export type GrievanceAction = 'comment' | 'assign' | 'start' | 'resolve' | 'reopen' | 'close';
export type GrievanceSummary = {
  id: string;
  refNo: string;
  raisedBy: string;
  raisedByName: string;
  officeId: string;
  category: GrievanceCategory;
  subject: string;
  status: GrievanceStatus;
  isConfidential: boolean;
  assignedTo: string | null;
  createdAt: string;
  resolvedAt: string | null;
  updatedAt: string;
  dueAt: string;
  isOverdue: boolean;
  allowedActions: GrievanceAction[];
};
export type GrievanceAttention = {
  count: number;
  oldest: GrievanceSummary;
};
export type GrievanceOverview = {
  openCount: number;
  overdue: GrievanceAttention | null;
  unassigned: GrievanceAttention | null;
  awaitingConfirmation: GrievanceAttention | null;
};
export type SiteType = 'mine' | 'quarry' | 'crusher' | 'stockyard' | 'riverbed' | 'other';
export type InspectionStatus = 'Scheduled' | 'Completed' | 'Cancelled';
export type InspectionAction = 'recordFindings' | 'cancel';
export type InspectionSummary = {
  id: string;
  siteName: string;
  siteType: SiteType;
  officeId: string;
  officeName: string;
  inspectorId: string;
  inspectorName: string;
  scheduledDate: string;
  status: InspectionStatus;
  complianceScore: number | null;
  completedAt: string | null;
  /** The inspection whose findings scheduled this one. */
  followUpOf: string | null;
  allowedActions: InspectionAction[];
};
export type InspectionAttention = {
  count: number;
  earliest: InspectionSummary;
};
export type InspectionOverview = {
  scheduledCount: number;
  overdue: InspectionAttention | null;
  dueToday: InspectionAttention | null;
};
export type LeaveBalance = {
  userId: string;
  leaveTypeId: string;
  leaveTypeName: string;
  year: number;
  quota: number;
  hasIndividualQuota: boolean;
  /** Days taken outside the app. */
  openingUsedDays: number;
  /** `openingUsedDays` plus the approved days of the year. */
  used: number;
  pendingDays: number;
  /** `quota` minus `used`. */
  balance: number;
  /** `balance` minus `pendingDays`. */
  available: number;
};
export type LeaveOverview = {
  primaryBalance: LeaveBalance | null;
  pendingCount: number;
};
export type LeaveStatus = 'Pending' | 'Approved' | 'Rejected' | 'Cancelled';
export type LeaveAction = 'approve' | 'reject' | 'cancel' | 'revoke';
export type LeaveSummary = {
  id: string;
  userId: string;
  userName: string;
  leaveTypeId: string;
  leaveTypeName: string;
  startDate: string;
  endDate: string;
  halfDay: boolean;
  days: number;
  reason: string;
  status: LeaveStatus;
  approverId: string;
  approverName: string;
  approverRemark: string | null;
  createdAt: string;
  decidedAt: string | null;
  updatedAt: string;
  allowedActions: LeaveAction[];
};
export type ApprovalOverview = {
  pendingCount: number;
  earliest: LeaveSummary | null;
};
export type HomeSummary = {
  admin: AdminOverview | null;
  etp: EtpOverview | null;
  fleet: FleetOverview | null;
  ownVehicle: Vehicle | null;
  grievances: GrievanceOverview | null;
  inspections: InspectionOverview | null;
  leave: LeaveOverview | null;
  approvals: ApprovalOverview | null;
};
export type NotificationModule = 'grievances' | 'leave' | 'approvals' | 'fleet' | 'inspections' | 'etp';
export type NotificationType =
  | 'verificationFlagged'
  | 'verificationReviewed'
  | 'pendingCheckFlagged'
  | 'pendingCheckNotFound'
  | 'breakdownReported'
  | 'breakdownAcknowledged'
  | 'breakdownDispatched'
  | 'breakdownHelperChanged'
  | 'breakdownResolved'
  | 'breakdownClosed'
  | 'breakdownWithdrawn'
  | 'breakdownMessage'
  | 'vehicleReleased'
  | 'grievanceSubmitted'
  | 'grievanceAssigned'
  | 'grievanceAssignedToYou'
  | 'grievanceUnassigned'
  | 'grievanceStarted'
  | 'grievanceResolved'
  | 'grievanceReopened'
  | 'grievanceClosed'
  | 'grievanceCommented'
  | 'grievanceOverdue'
  | 'inspectionAssigned'
  | 'inspectionCompleted'
  | 'inspectionCancelled'
  | 'leaveRequested'
  | 'leaveCancelled'
  | 'leaveApproved'
  | 'leaveRejected'
  | 'leaveRevoked'
  | 'leaveRecounted';
export type Notification = {
  id: string;
  module: NotificationModule;
  type: NotificationType;
  recordId: string;
  parameters: {
    [key: string]: string | number;
  };
  createdAt: string;
  readAt: string | null;
};
export type UnreadCounts = {
  total: number;
  /** A module with no unread notification is absent. */
  byModule: {
    [key: string]: number;
  };
};
export type Photo = {
  id: string;
  /** Relative to the server address. */
  url: string;
};
export type PhotoRecordType = 'breakdown' | 'grievance' | 'inspection';
export type PassReading = {
  text: string;
  /** Best first. The operator must confirm one. */
  passNoCandidates: string[];
};
export type PassUpsertCounts = {
  createdCount: number;
  updatedCount: number;
  unchangedCount: number;
};
export type PassStatus = 'Active' | 'Used' | 'Cancelled' | 'Expired';
export type TransitPass = {
  passNo: string;
  issuedAt: string;
  validUntil: string;
  mineral: string;
  quantityTonnes: number;
  vehicleRegNo: string;
  origin: string;
  destination: string;
  status: PassStatus;
  /** Null unless a checkpost verified the pass. */
  usedAt: string | null;
  usedAtCheckpostName: string | null;
};
export type Verdict = 'Verified' | 'Flagged' | 'NotFound';
export type VerdictReason =
  'PASS_CANCELLED' | 'PASS_EXPIRED' | 'ALREADY_USED' | 'VEHICLE_MISMATCH' | 'QUANTITY_EXCEEDED' | 'OPERATOR_FLAG';
export type RecentFlag = {
  checkpostName: string;
  at: string;
};
export type VerdictPreview = {
  passNo: string;
  seenVehicleRegNo: string;
  observedQuantityTonnes: number | null;
  /** The capture time, at which expiry is judged. */
  at: string;
  /** The pass as it stood before this check. */
  pass: TransitPass | null;
  /** The verdict before the operator's flag. */
  computedVerdict: Verdict;
  verdict: Verdict;
  reasons: VerdictReason[];
  /** The last flag on this registration in 24 hours. */
  recentFlag: RecentFlag | null;
  /** Set only for NotFound. */
  passesLastReceivedAt: string | null;
};
export type ReviewReason = 'FLAGGED' | 'NOT_FOUND' | 'FOLLOWED_FLAG' | 'RECEIVED_AFTER_EXPIRY' | 'RECEIVED_LATE';
export type ReviewStatus = 'Open' | 'Closed';
export type Verification = {
  passNo: string;
  seenVehicleRegNo: string;
  observedQuantityTonnes: number | null;
  /** The capture time, at which expiry is judged. */
  at: string;
  /** The pass as it stood before this check. */
  pass: TransitPass | null;
  /** The verdict before the operator's flag. */
  computedVerdict: Verdict;
  verdict: Verdict;
  reasons: VerdictReason[];
  id: string;
  clientId: string;
  officeId: string;
  checkpostId: string;
  checkpostName: string;
  operatorId: string;
  operatorName: string;
  remark: string;
  receivedAt: string;
  reviewReasons: ReviewReason[];
  reviewStatus: ReviewStatus | null;
  reviewedByName: string | null;
  reviewedAt: string | null;
  reviewNote: string | null;
  allowedActions: 'review'[];
};
export type VerificationView = 'checkpost' | 'scope';
export type VerdictFilter = 'Verified' | 'Flagged' | 'NotFound' | 'Invalid';
export type VerificationCounts = {
  Verified: number;
  Flagged: number;
  NotFound: number;
};
export type Checkpost = {
  id: string;
  name: string;
  district: string;
  lat: number | null;
  lng: number | null;
  active: boolean;
  officeId: string;
  officeName: string;
};
export type ApiKey = {
  id: string;
  name: string;
  /** The first characters of the key, by which to recognize it. */
  keyPrefix: string;
  createdAt: string;
  lastUsedAt: string | null;
  revokedAt: string | null;
  active: boolean;
};
export type CreatedApiKey = {
  id: string;
  name: string;
  /** The first characters of the key, by which to recognize it. */
  keyPrefix: string;
  createdAt: string;
  lastUsedAt: string | null;
  revokedAt: string | null;
  active: boolean;
  /** Returned once: null in a replay. */
  key: string | null;
};
export type GrievanceEvent = {
  id: string;
  grievanceId: string;
  /** Null for the automatic close. */
  actorId: string | null;
  actorName: string | null;
  type: 'status' | 'comment' | 'assign';
  text: string;
  fromStatus: GrievanceStatus | null;
  toStatus: GrievanceStatus | null;
  assignedTo: string | null;
  assignedToName: string | null;
  at: string;
};
export type Grievance = {
  id: string;
  refNo: string;
  raisedBy: string;
  raisedByName: string;
  officeId: string;
  category: GrievanceCategory;
  subject: string;
  status: GrievanceStatus;
  isConfidential: boolean;
  assignedTo: string | null;
  createdAt: string;
  resolvedAt: string | null;
  updatedAt: string;
  dueAt: string;
  isOverdue: boolean;
  allowedActions: GrievanceAction[];
  officeName: string;
  assignedToName: string | null;
  description: string;
  resolutionNote: string | null;
  reopenableUntil: string | null;
  photoUrls: string[];
  /** The timeline, newest first. */
  events: GrievanceEvent[];
};
export type GrievanceView = 'all' | 'assigned' | 'mine';
export type GrievanceStatusFilter =
  'Open' | 'Overdue' | 'Unassigned' | 'Submitted' | 'Assigned' | 'InProgress' | 'Resolved' | 'Closed' | 'Reopened';
export type GrievanceCounts = {
  Open: number;
  Overdue: number;
  Submitted: number;
  Assigned: number;
  InProgress: number;
  Reopened: number;
  hasAny: boolean;
};
export type Official = {
  id: string;
  fullName: string;
  employeeCode: string;
  officeName: string;
};
export type ChecklistResult = 'pass' | 'fail' | 'na';
export type ChecklistItem = {
  item: string;
  /** Shown instead of `item` to users who read Hindi. */
  hindiItem?: string;
  result: ChecklistResult;
};
export type SiteScore = {
  id: string;
  completedAt: string;
  complianceScore: number | null;
  inspectorName: string;
};
export type Inspection = {
  id: string;
  siteName: string;
  siteType: SiteType;
  officeId: string;
  officeName: string;
  inspectorId: string;
  inspectorName: string;
  scheduledDate: string;
  status: InspectionStatus;
  complianceScore: number | null;
  completedAt: string | null;
  /** The inspection whose findings scheduled this one. */
  followUpOf: string | null;
  allowedActions: InspectionAction[];
  createdBy: string;
  createdByName: string;
  cancelledByName: string | null;
  lat: number | null;
  lng: number | null;
  checklist: ChecklistItem[];
  remarks: string;
  photoUrls: string[];
  /** Where the phone was when the findings were recorded. */
  findingsPosition: {
    lat: number;
    lng: number;
    accuracyMetres: number | null;
  } | null;
  followUpDate: string | null;
  followUpId: string | null;
  /** Earlier inspections of the site, newest first. */
  earlierScores: SiteScore[];
};
export type InspectionView = 'all' | 'mine';
export type InspectionStatusFilter = 'Overdue' | 'Scheduled' | 'Completed' | 'Cancelled';
export type InspectionSite = {
  siteName: string;
  siteType: SiteType;
};
export type ChecklistTemplateItem = {
  item: string;
  /** Shown instead of `item` to users who read Hindi. */
  hindiItem?: string;
};
export type ChecklistTemplate = {
  id: SiteType;
  siteType: SiteType;
  items: ChecklistTemplateItem[];
};
export type LeaveCharge = {
  year: number;
  days: number;
  /** The requester's current balance of this type and year. */
  balance: number;
};
export type LeaveAbsence = {
  id: string;
  userName: string;
  startDate: string;
  endDate: string;
  status: LeaveStatus;
};
export type LeaveEventType = 'applied' | 'approved' | 'rejected' | 'cancelled' | 'revoked' | 'recounted' | 'moved';
export type LeaveEvent = {
  type: LeaveEventType;
  actorName: string | null;
  /** The remark, the holiday of a recount, or the new approver's name. */
  text: string;
  /** The request's days after the event. */
  days: number;
  at: string;
};
export type LeaveRequest = {
  id: string;
  userId: string;
  userName: string;
  leaveTypeId: string;
  leaveTypeName: string;
  startDate: string;
  endDate: string;
  halfDay: boolean;
  days: number;
  reason: string;
  status: LeaveStatus;
  approverId: string;
  approverName: string;
  approverRemark: string | null;
  createdAt: string;
  decidedAt: string | null;
  updatedAt: string;
  allowedActions: LeaveAction[];
  charges: LeaveCharge[];
  /** The first overlapping requests of the caller's other staff, if the caller can decide. */
  alsoAway: LeaveAbsence[];
  alsoAwayCount: number;
  /** The history, newest first. */
  events: LeaveEvent[];
};
export type LeaveApproval = {
  id: string;
  userId: string;
  userName: string;
  leaveTypeId: string;
  leaveTypeName: string;
  startDate: string;
  endDate: string;
  halfDay: boolean;
  days: number;
  reason: string;
  status: LeaveStatus;
  approverId: string;
  approverName: string;
  approverRemark: string | null;
  createdAt: string;
  decidedAt: string | null;
  updatedAt: string;
  allowedActions: LeaveAction[];
  charges: LeaveCharge[];
  /** The first overlapping requests of the caller's other staff, if the caller can decide. */
  alsoAway: LeaveAbsence[];
  alsoAwayCount: number;
};
export type ApprovalView = 'pending' | 'decided';
export type LeaveType = {
  id: string;
  name: string;
  annualQuota: number;
  allowHalfDay: boolean;
  active: boolean;
};
export type Holiday = {
  id: string;
  date: string;
  name: string;
  /** Null for a state-wide holiday. */
  officeId: string | null;
  officeName: string | null;
  /** False once the holiday is withdrawn. */
  active: boolean;
};
export type DateRange = {
  from: string;
  to: string;
};
export type DailyCount = {
  date: string;
  count: number;
};
export type Dashboard = {
  range: DateRange;
  verificationRange: DateRange;
  openGrievanceCount: number;
  overdueGrievanceCount: number;
  resolvedGrievanceCount: number;
  /** Rounded to one decimal. */
  averageResolutionDays: number | null;
  completedInspectionCount: number;
  /** The mean of the scores that are not null. */
  complianceRate: number | null;
  validVerificationCount: number;
  invalidVerificationCount: number;
  openGrievancesByStatus: {
    Submitted: number;
    Assigned: number;
    InProgress: number;
    Reopened: number;
  };
  /** The requests that the caller can decide, whatever `officeId`. */
  pendingLeaveCount: number;
  activeBreakdownCount: number;
  /** The last 30 days, oldest first. */
  grievancesByDay: DailyCount[];
};
export type DashboardOffice = {
  id: string;
  name: string;
};
export type OfficeFigures = {
  id: string;
  name: string;
  openGrievanceCount: number;
  overdueGrievanceCount: number;
  resolvedGrievanceCount: number;
  /** Rounded to one decimal. */
  averageResolutionDays: number | null;
  completedInspectionCount: number;
  /** The mean of the scores that are not null. */
  complianceRate: number | null;
  validVerificationCount: number;
  invalidVerificationCount: number;
};
export type OfficeComparison = {
  range: DateRange;
  verificationRange: DateRange;
  offices: OfficeFigures[];
};
export type ExportKind = 'grievances' | 'inspections' | 'breakdowns' | 'verifications';
export type Office = {
  id: string;
  name: string;
  district: string;
  lat: number | null;
  lng: number | null;
  active: boolean;
  phone: string | null;
};
export type ImportResult = {
  createdCount: number;
  updatedCount: number;
  unchangedCount: number;
  /** The headings that match no column of the kind. */
  ignoredColumns: string[];
};
export type Landmark = {
  id: string;
  kind: 'office' | 'checkpost';
  name: string;
  lat: number;
  lng: number;
};
export type FleetBoard = {
  counts: {
    Available: number;
    OnDuty: number;
    BrokenDown: number;
    UnderRepair: number;
  };
  /** One office with its checkposts, or every office. */
  landmarks: Landmark[];
};
export type BreakdownMessage = {
  id: string;
  authorId: string;
  authorName: string;
  text: string;
  at: string;
};
export type Breakdown = {
  id: string;
  vehicleId: string;
  vehicleRegNo: string;
  driverId: string;
  driverName: string;
  driverPhone: string | null;
  officeId: string;
  issueType: IssueType;
  description: string;
  odometer: number;
  lat: number | null;
  lng: number | null;
  locationText: string | null;
  status: BreakdownStatus;
  helperName: string | null;
  helperPhone: string | null;
  etaNote: string | null;
  createdAt: string;
  acknowledgedAt: string | null;
  dispatchedAt: string | null;
  /** Null in a Closed report that the driver withdrew. */
  resolvedAt: string | null;
  closedAt: string | null;
  updatedAt: string;
  allowedActions: BreakdownAction[];
  officePhone: string | null;
  officeLat: number | null;
  officeLng: number | null;
  photoUrls: string[];
  /** Oldest first. */
  messages: BreakdownMessage[];
};
export type BreakdownStatusFilter = 'Open' | 'Reported' | 'Acknowledged' | 'Dispatched' | 'Resolved' | 'Closed';
export type AdminVehicle = {
  id: string;
  regNo: string;
  type: string;
  officeId: string;
  officeName: string;
  driverId: string | null;
  driverName: string | null;
  status: VehicleStatus;
  active: boolean;
};
export type Role = 'employee' | 'driver' | 'official' | 'checkpost' | 'admin';
export type Permission =
  | 'grievances.raise'
  | 'grievances.handle'
  | 'leave.request'
  | 'leave.approve'
  | 'vehicle.drive'
  | 'fleet.manage'
  | 'inspections.manage'
  | 'etp.verify'
  | 'etp.review'
  | 'dashboard.view'
  | 'admin.manage';
export type Profile = {
  id: string;
  authSubject: string;
  employeeCode: string;
  fullName: string;
  phone: string | null;
  roles: Role[];
  hasStatewideScope: boolean;
  officeId: string;
  officeName: string;
  checkpostId: string | null;
  checkpostName: string | null;
  vehicleId: string | null;
  vehicleRegNo: string | null;
  approverId: string | null;
  approverName: string | null;
  active: boolean;
  lastSignedInAt: string | null;
  permissions: Permission[];
  mustChangePassword: boolean;
  officeDistrict: string;
  officePhone: string | null;
  canRaiseConfidentialGrievance: boolean;
  /** The current offset of the directorate's time zone. */
  utcOffsetMinutes: number;
};
export type User = {
  id: string;
  authSubject: string;
  employeeCode: string;
  fullName: string;
  phone: string | null;
  roles: Role[];
  hasStatewideScope: boolean;
  officeId: string;
  officeName: string;
  checkpostId: string | null;
  checkpostName: string | null;
  vehicleId: string | null;
  vehicleRegNo: string | null;
  approverId: string | null;
  approverName: string | null;
  active: boolean;
  lastSignedInAt: string | null;
};
export type CreatedUser = {
  id: string;
  authSubject: string;
  employeeCode: string;
  fullName: string;
  phone: string | null;
  roles: Role[];
  hasStatewideScope: boolean;
  officeId: string;
  officeName: string;
  checkpostId: string | null;
  checkpostName: string | null;
  vehicleId: string | null;
  vehicleRegNo: string | null;
  approverId: string | null;
  approverName: string | null;
  active: boolean;
  lastSignedInAt: string | null;
  /** Null in a replay, and when the login already has a password. */
  temporaryPassword: string | null;
};
export type AuditAction =
  | 'auth.signedIn'
  | 'auth.signInFailed'
  | 'auth.passwordChanged'
  | 'auth.passwordReset'
  | 'auth.accountCreated'
  | 'apiKey.created'
  | 'apiKey.updated'
  | 'apiKey.revoked'
  | 'checkpost.created'
  | 'checkpost.updated'
  | 'passes.received'
  | 'verification.reviewed'
  | 'leave.approved'
  | 'leave.rejected'
  | 'leave.revoked'
  | 'leaveType.created'
  | 'leaveType.updated'
  | 'leaveBalance.updated'
  | 'holiday.created'
  | 'holiday.updated'
  | 'vehicle.created'
  | 'vehicle.updated'
  | 'vehicle.released'
  | 'breakdown.reported'
  | 'breakdown.acknowledged'
  | 'breakdown.dispatched'
  | 'breakdown.resolved'
  | 'breakdown.closed'
  | 'breakdown.withdrawn'
  | 'export.created'
  | 'office.created'
  | 'office.updated'
  | 'office.passwordsIssued'
  | 'import.completed'
  | 'import.interrupted'
  | 'user.created'
  | 'user.updated'
  | 'inspection.scheduled'
  | 'inspection.reassigned'
  | 'inspection.completed'
  | 'inspection.cancelled'
  | 'checklistTemplate.updated';
export type AuditDetail = {
  field: string;
  /** Present when the event changed the field. */
  previousValue?: (string | number | boolean | string[]) | null;
  value: (string | number | boolean | string[]) | null;
};
export type AuditEvent = {
  id: string;
  action: AuditAction;
  /** Null for a sign-in, a command and the pass-issuing system. */
  actorId: string | null;
  actorName: string | null;
  targetId: string | null;
  targetLabel: string;
  /** Set when the target is the account of a user. */
  accountHolderName: string | null;
  details: AuditDetail[];
  at: string;
};
