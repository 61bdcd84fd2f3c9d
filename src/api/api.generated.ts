// Generated from server/openapi.json by `npm run generate`. Do not edit.

import { baseApi as api } from './baseApi';
export const addTagTypes = [
  'account',
  'auth',
  'cities',
  'crews',
  'export',
  'feed',
  'formChecks',
  'health',
  'jobs',
  'moderation',
  'nutrition',
  'oauth',
  'partners',
  'photos',
  'stats',
  'sync',
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
        query: () => ({ url: `/account` }),
        providesTags: ['account'],
      }),
      deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
        query: (queryArg) => ({
          url: `/account`,
          method: 'DELETE',
          body: queryArg.reauthentication,
        }),
        invalidatesTags: ['account'],
      }),
      changePassword: build.mutation<ChangePasswordApiResponse, ChangePasswordApiArg>({
        query: (queryArg) => ({
          url: `/account/password`,
          method: 'PUT',
          body: queryArg.passwordChange,
        }),
        invalidatesTags: ['account'],
      }),
      linkIdentity: build.mutation<LinkIdentityApiResponse, LinkIdentityApiArg>({
        query: (queryArg) => ({
          url: `/account/identities`,
          method: 'POST',
          body: queryArg.oauthProof,
        }),
        invalidatesTags: ['account'],
      }),
      unlinkIdentity: build.mutation<UnlinkIdentityApiResponse, UnlinkIdentityApiArg>({
        query: (queryArg) => ({
          url: `/account/identities/${encodeURIComponent(String(queryArg.provider))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['account'],
      }),
      signUp: build.mutation<SignUpApiResponse, SignUpApiArg>({
        query: (queryArg) => ({
          url: `/auth/signup`,
          method: 'POST',
          body: queryArg.signupRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      logIn: build.mutation<LogInApiResponse, LogInApiArg>({
        query: (queryArg) => ({
          url: `/auth/login`,
          method: 'POST',
          body: queryArg.loginRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      refreshSession: build.mutation<RefreshSessionApiResponse, RefreshSessionApiArg>({
        query: () => ({ url: `/auth/refresh`, method: 'POST' }),
        invalidatesTags: ['auth'],
      }),
      logOut: build.mutation<LogOutApiResponse, LogOutApiArg>({
        query: () => ({ url: `/auth/logout`, method: 'POST' }),
        invalidatesTags: ['auth'],
      }),
      searchCities: build.query<SearchCitiesApiResponse, SearchCitiesApiArg>({
        query: (queryArg) => ({
          url: `/cities`,
          params: {
            query: queryArg.query,
          },
        }),
        providesTags: ['cities'],
      }),
      listCrews: build.query<ListCrewsApiResponse, ListCrewsApiArg>({
        query: () => ({ url: `/crews` }),
        providesTags: ['crews'],
      }),
      createCrew: build.mutation<CreateCrewApiResponse, CreateCrewApiArg>({
        query: (queryArg) => ({
          url: `/crews`,
          method: 'POST',
          body: queryArg.createCrewRequest,
        }),
        invalidatesTags: ['crews'],
      }),
      joinCrew: build.mutation<JoinCrewApiResponse, JoinCrewApiArg>({
        query: (queryArg) => ({
          url: `/crews/join`,
          method: 'POST',
          body: queryArg.joinCrewRequest,
        }),
        invalidatesTags: ['crews'],
      }),
      getCrew: build.query<GetCrewApiResponse, GetCrewApiArg>({
        query: (queryArg) => ({
          url: `/crews/${encodeURIComponent(String(queryArg.crewId))}`,
        }),
        providesTags: ['crews'],
      }),
      renameCrew: build.mutation<RenameCrewApiResponse, RenameCrewApiArg>({
        query: (queryArg) => ({
          url: `/crews/${encodeURIComponent(String(queryArg.crewId))}`,
          method: 'PATCH',
          body: queryArg.renameCrewRequest,
        }),
        invalidatesTags: ['crews'],
      }),
      deleteCrew: build.mutation<DeleteCrewApiResponse, DeleteCrewApiArg>({
        query: (queryArg) => ({
          url: `/crews/${encodeURIComponent(String(queryArg.crewId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['crews'],
      }),
      replaceInviteCode: build.mutation<ReplaceInviteCodeApiResponse, ReplaceInviteCodeApiArg>({
        query: (queryArg) => ({
          url: `/crews/${encodeURIComponent(String(queryArg.crewId))}/invite-code`,
          method: 'POST',
        }),
        invalidatesTags: ['crews'],
      }),
      removeCrewMember: build.mutation<RemoveCrewMemberApiResponse, RemoveCrewMemberApiArg>({
        query: (queryArg) => ({
          url: `/crews/${encodeURIComponent(String(queryArg.crewId))}/members/${encodeURIComponent(String(queryArg.memberId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['crews'],
      }),
      exportData: build.query<ExportDataApiResponse, ExportDataApiArg>({
        query: () => ({ url: `/export` }),
        providesTags: ['export'],
      }),
      listCrewWorkouts: build.query<ListCrewWorkoutsApiResponse, ListCrewWorkoutsApiArg>({
        query: (queryArg) => ({
          url: `/crews/${encodeURIComponent(String(queryArg.crewId))}/workouts`,
          params: {
            offset: queryArg.offset,
          },
        }),
        providesTags: ['feed'],
      }),
      listPartnerWorkouts: build.query<ListPartnerWorkoutsApiResponse, ListPartnerWorkoutsApiArg>({
        query: (queryArg) => ({
          url: `/partners/${encodeURIComponent(String(queryArg.partnerId))}/workouts`,
          params: {
            offset: queryArg.offset,
          },
        }),
        providesTags: ['feed'],
      }),
      getSharedWorkout: build.query<GetSharedWorkoutApiResponse, GetSharedWorkoutApiArg>({
        query: (queryArg) => ({
          url: `/shared-workouts/${encodeURIComponent(String(queryArg.workoutId))}`,
        }),
        providesTags: ['feed'],
      }),
      giveHeart: build.mutation<GiveHeartApiResponse, GiveHeartApiArg>({
        query: (queryArg) => ({
          url: `/hearts`,
          method: 'POST',
          body: queryArg.heartRequest,
        }),
        invalidatesTags: ['feed'],
      }),
      listFormChecks: build.query<ListFormChecksApiResponse, ListFormChecksApiArg>({
        query: () => ({ url: `/formchecks` }),
        providesTags: ['formChecks'],
      }),
      createFormCheck: build.mutation<CreateFormCheckApiResponse, CreateFormCheckApiArg>({
        query: (queryArg) => ({
          url: `/formchecks`,
          method: 'POST',
          body: queryArg.formCheckUploadFields,
        }),
        invalidatesTags: ['formChecks'],
      }),
      getFormCheck: build.query<GetFormCheckApiResponse, GetFormCheckApiArg>({
        query: (queryArg) => ({
          url: `/formchecks/${encodeURIComponent(String(queryArg.formCheckId))}`,
        }),
        providesTags: ['formChecks'],
      }),
      deleteFormCheck: build.mutation<DeleteFormCheckApiResponse, DeleteFormCheckApiArg>({
        query: (queryArg) => ({
          url: `/formchecks/${encodeURIComponent(String(queryArg.formCheckId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['formChecks'],
      }),
      getFormCheckVideo: build.query<GetFormCheckVideoApiResponse, GetFormCheckVideoApiArg>({
        query: (queryArg) => ({
          url: `/formchecks/${encodeURIComponent(String(queryArg.formCheckId))}/video`,
        }),
        providesTags: ['formChecks'],
      }),
      getFormCheckThumbnail: build.query<
        GetFormCheckThumbnailApiResponse,
        GetFormCheckThumbnailApiArg
      >({
        query: (queryArg) => ({
          url: `/formchecks/${encodeURIComponent(String(queryArg.formCheckId))}/thumbnail`,
        }),
        providesTags: ['formChecks'],
      }),
      getFormCheckFrame: build.query<GetFormCheckFrameApiResponse, GetFormCheckFrameApiArg>({
        query: (queryArg) => ({
          url: `/formchecks/${encodeURIComponent(String(queryArg.formCheckId))}/frames/${encodeURIComponent(String(queryArg.frameName))}`,
        }),
        providesTags: ['formChecks'],
      }),
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ['health'],
      }),
      getJob: build.query<GetJobApiResponse, GetJobApiArg>({
        query: (queryArg) => ({
          url: `/jobs/${encodeURIComponent(String(queryArg.jobId))}`,
        }),
        providesTags: ['jobs'],
      }),
      retryJob: build.mutation<RetryJobApiResponse, RetryJobApiArg>({
        query: (queryArg) => ({
          url: `/jobs/${encodeURIComponent(String(queryArg.jobId))}/retry`,
          method: 'POST',
        }),
        invalidatesTags: ['jobs'],
      }),
      listBlocks: build.query<ListBlocksApiResponse, ListBlocksApiArg>({
        query: () => ({ url: `/blocks` }),
        providesTags: ['moderation'],
      }),
      blockUser: build.mutation<BlockUserApiResponse, BlockUserApiArg>({
        query: (queryArg) => ({
          url: `/blocks`,
          method: 'POST',
          body: queryArg.blockRequest,
        }),
        invalidatesTags: ['moderation'],
      }),
      unblockUser: build.mutation<UnblockUserApiResponse, UnblockUserApiArg>({
        query: (queryArg) => ({
          url: `/blocks/${encodeURIComponent(String(queryArg.blockedId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['moderation'],
      }),
      reportUser: build.mutation<ReportUserApiResponse, ReportUserApiArg>({
        query: (queryArg) => ({
          url: `/reports`,
          method: 'POST',
          body: queryArg.reportRequest,
        }),
        invalidatesTags: ['moderation'],
      }),
      requestFoodAdjustment: build.mutation<
        RequestFoodAdjustmentApiResponse,
        RequestFoodAdjustmentApiArg
      >({
        query: (queryArg) => ({
          url: `/food-adjustments`,
          method: 'POST',
          body: queryArg.foodAdjustmentRequest,
        }),
        invalidatesTags: ['nutrition'],
      }),
      getFoodAdjustment: build.query<GetFoodAdjustmentApiResponse, GetFoodAdjustmentApiArg>({
        query: (queryArg) => ({
          url: `/food-adjustments/${encodeURIComponent(String(queryArg.jobId))}`,
        }),
        providesTags: ['nutrition'],
      }),
      listOauthProviders: build.query<ListOauthProvidersApiResponse, ListOauthProvidersApiArg>({
        query: () => ({ url: `/auth/providers` }),
        providesTags: ['oauth'],
      }),
      startOauth: build.query<StartOauthApiResponse, StartOauthApiArg>({
        query: (queryArg) => ({
          url: `/auth/oauth/${encodeURIComponent(String(queryArg.provider))}/start`,
          params: {
            codeChallenge: queryArg.codeChallenge,
            redirectUri: queryArg.redirectUri,
          },
        }),
        providesTags: ['oauth'],
      }),
      exchangeOauthCode: build.mutation<ExchangeOauthCodeApiResponse, ExchangeOauthCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/oauth/exchange`,
          method: 'POST',
          body: queryArg.oauthProof,
        }),
        invalidatesTags: ['oauth'],
      }),
      getPartnerSettings: build.query<GetPartnerSettingsApiResponse, GetPartnerSettingsApiArg>({
        query: () => ({ url: `/partner-settings` }),
        providesTags: ['partners'],
      }),
      updatePartnerSettings: build.mutation<
        UpdatePartnerSettingsApiResponse,
        UpdatePartnerSettingsApiArg
      >({
        query: (queryArg) => ({
          url: `/partner-settings`,
          method: 'PATCH',
          body: queryArg.partnerSettingsUpdate,
        }),
        invalidatesTags: ['partners'],
      }),
      setGymLocation: build.mutation<SetGymLocationApiResponse, SetGymLocationApiArg>({
        query: (queryArg) => ({
          url: `/gym-location`,
          method: 'PUT',
          body: queryArg.body,
        }),
        invalidatesTags: ['partners'],
      }),
      deleteGymLocation: build.mutation<DeleteGymLocationApiResponse, DeleteGymLocationApiArg>({
        query: () => ({ url: `/gym-location`, method: 'DELETE' }),
        invalidatesTags: ['partners'],
      }),
      listPartners: build.query<ListPartnersApiResponse, ListPartnersApiArg>({
        query: (queryArg) => ({
          url: `/partners`,
          params: {
            km: queryArg.km,
            offset: queryArg.offset,
          },
        }),
        providesTags: ['partners'],
      }),
      getPartner: build.query<GetPartnerApiResponse, GetPartnerApiArg>({
        query: (queryArg) => ({
          url: `/partners/${encodeURIComponent(String(queryArg.partnerId))}`,
        }),
        providesTags: ['partners'],
      }),
      listPartnerLinks: build.query<ListPartnerLinksApiResponse, ListPartnerLinksApiArg>({
        query: () => ({ url: `/partner-links` }),
        providesTags: ['partners'],
      }),
      updatePartnerLink: build.mutation<UpdatePartnerLinkApiResponse, UpdatePartnerLinkApiArg>({
        query: (queryArg) => ({
          url: `/partner-links`,
          method: 'POST',
          body: queryArg.partnerLinkRequest,
        }),
        invalidatesTags: ['partners'],
      }),
      deletePartnerLink: build.mutation<DeletePartnerLinkApiResponse, DeletePartnerLinkApiArg>({
        query: (queryArg) => ({
          url: `/partner-links/${encodeURIComponent(String(queryArg.partnerId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['partners'],
      }),
      requestPasswordReset: build.mutation<
        RequestPasswordResetApiResponse,
        RequestPasswordResetApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/password-reset`,
          method: 'POST',
          body: queryArg.passwordResetRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      confirmPasswordReset: build.mutation<
        ConfirmPasswordResetApiResponse,
        ConfirmPasswordResetApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/password-reset/confirm`,
          method: 'POST',
          body: queryArg.passwordResetConfirmation,
        }),
        invalidatesTags: ['auth'],
      }),
      listPhotos: build.query<ListPhotosApiResponse, ListPhotosApiArg>({
        query: () => ({ url: `/photos` }),
        providesTags: ['photos'],
      }),
      createPhoto: build.mutation<CreatePhotoApiResponse, CreatePhotoApiArg>({
        query: (queryArg) => ({
          url: `/photos`,
          method: 'POST',
          body: queryArg.photoUploadFields,
        }),
        invalidatesTags: ['photos'],
      }),
      getPhoto: build.query<GetPhotoApiResponse, GetPhotoApiArg>({
        query: (queryArg) => ({
          url: `/photos/${encodeURIComponent(String(queryArg.photoId))}`,
        }),
        providesTags: ['photos'],
      }),
      deletePhoto: build.mutation<DeletePhotoApiResponse, DeletePhotoApiArg>({
        query: (queryArg) => ({
          url: `/photos/${encodeURIComponent(String(queryArg.photoId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['photos'],
      }),
      getPhotoImage: build.query<GetPhotoImageApiResponse, GetPhotoImageApiArg>({
        query: (queryArg) => ({
          url: `/photos/${encodeURIComponent(String(queryArg.photoId))}/image`,
        }),
        providesTags: ['photos'],
      }),
      getPhotoThumbnail: build.query<GetPhotoThumbnailApiResponse, GetPhotoThumbnailApiArg>({
        query: (queryArg) => ({
          url: `/photos/${encodeURIComponent(String(queryArg.photoId))}/thumbnail`,
        }),
        providesTags: ['photos'],
      }),
      getStats: build.query<GetStatsApiResponse, GetStatsApiArg>({
        query: () => ({ url: `/stats` }),
        providesTags: ['stats'],
      }),
      replaceStats: build.mutation<ReplaceStatsApiResponse, ReplaceStatsApiArg>({
        query: (queryArg) => ({
          url: `/stats`,
          method: 'PUT',
          body: queryArg.statsUpload,
        }),
        invalidatesTags: ['stats'],
      }),
      syncRows: build.mutation<SyncRowsApiResponse, SyncRowsApiArg>({
        query: (queryArg) => ({
          url: `/sync`,
          method: 'POST',
          body: queryArg.syncRequest,
        }),
        invalidatesTags: ['sync'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type GetAccountApiResponse = /** status 200 Successful Response */ Account;
export type GetAccountApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = {
  reauthentication: Reauthentication;
};
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
  passwordChange: PasswordChange;
};
export type LinkIdentityApiResponse = unknown;
export type LinkIdentityApiArg = {
  oauthProof: OauthProof;
};
export type UnlinkIdentityApiResponse = unknown;
export type UnlinkIdentityApiArg = {
  provider: string;
};
export type SignUpApiResponse = /** status 201 Successful Response */ AuthSession;
export type SignUpApiArg = {
  signupRequest: SignupRequest;
};
export type LogInApiResponse = /** status 200 Successful Response */ AuthSession;
export type LogInApiArg = {
  loginRequest: LoginRequest;
};
export type RefreshSessionApiResponse = /** status 200 Successful Response */ AuthSession;
export type RefreshSessionApiArg = void;
export type LogOutApiResponse = unknown;
export type LogOutApiArg = void;
export type SearchCitiesApiResponse = /** status 200 Successful Response */ CityResult[];
export type SearchCitiesApiArg = {
  query: string;
};
export type ListCrewsApiResponse = /** status 200 Successful Response */ CrewSummary[];
export type ListCrewsApiArg = void;
export type CreateCrewApiResponse = /** status 201 Successful Response */ CrewReference;
export type CreateCrewApiArg = {
  createCrewRequest: CreateCrewRequest;
};
export type JoinCrewApiResponse = /** status 200 Successful Response */ CrewReference;
export type JoinCrewApiArg = {
  joinCrewRequest: JoinCrewRequest;
};
export type GetCrewApiResponse = /** status 200 Successful Response */ CrewDetail;
export type GetCrewApiArg = {
  crewId: string;
};
export type RenameCrewApiResponse = unknown;
export type RenameCrewApiArg = {
  crewId: string;
  renameCrewRequest: RenameCrewRequest;
};
export type DeleteCrewApiResponse = unknown;
export type DeleteCrewApiArg = {
  crewId: string;
};
export type ReplaceInviteCodeApiResponse = unknown;
export type ReplaceInviteCodeApiArg = {
  crewId: string;
};
export type RemoveCrewMemberApiResponse = unknown;
export type RemoveCrewMemberApiArg = {
  crewId: string;
  memberId: string;
};
export type ExportDataApiResponse = unknown;
export type ExportDataApiArg = void;
export type ListCrewWorkoutsApiResponse = /** status 200 Successful Response */ FeedPage;
export type ListCrewWorkoutsApiArg = {
  crewId: string;
  offset?: number;
};
export type ListPartnerWorkoutsApiResponse = /** status 200 Successful Response */ FeedPage;
export type ListPartnerWorkoutsApiArg = {
  partnerId: string;
  offset?: number;
};
export type GetSharedWorkoutApiResponse = /** status 200 Successful Response */ FeedWorkoutDetail;
export type GetSharedWorkoutApiArg = {
  workoutId: string;
};
export type GiveHeartApiResponse = unknown;
export type GiveHeartApiArg = {
  heartRequest: HeartRequest;
};
export type ListFormChecksApiResponse = /** status 200 Successful Response */ FormCheckView[];
export type ListFormChecksApiArg = void;
export type CreateFormCheckApiResponse = /** status 201 Successful Response */ FormCheckView;
export type CreateFormCheckApiArg = {
  formCheckUploadFields: {
    exerciseId: string;
    file: Blob;
  };
};
export type GetFormCheckApiResponse = /** status 200 Successful Response */ FormCheckView;
export type GetFormCheckApiArg = {
  formCheckId: string;
};
export type DeleteFormCheckApiResponse = unknown;
export type DeleteFormCheckApiArg = {
  formCheckId: string;
};
export type GetFormCheckVideoApiResponse = unknown;
export type GetFormCheckVideoApiArg = {
  formCheckId: string;
};
export type GetFormCheckThumbnailApiResponse = unknown;
export type GetFormCheckThumbnailApiArg = {
  formCheckId: string;
};
export type GetFormCheckFrameApiResponse = unknown;
export type GetFormCheckFrameApiArg = {
  frameName: FaultCode | 'overview';
  formCheckId: string;
};
export type GetHealthApiResponse = /** status 200 Successful Response */ Health;
export type GetHealthApiArg = void;
export type GetJobApiResponse = /** status 200 Successful Response */ JobState;
export type GetJobApiArg = {
  jobId: string;
};
export type RetryJobApiResponse = /** status 200 Successful Response */ JobState;
export type RetryJobApiArg = {
  jobId: string;
};
export type ListBlocksApiResponse = /** status 200 Successful Response */ LifterName[];
export type ListBlocksApiArg = void;
export type BlockUserApiResponse = unknown;
export type BlockUserApiArg = {
  blockRequest: BlockRequest;
};
export type UnblockUserApiResponse = unknown;
export type UnblockUserApiArg = {
  blockedId: string;
};
export type ReportUserApiResponse = unknown;
export type ReportUserApiArg = {
  reportRequest: ReportRequest;
};
export type RequestFoodAdjustmentApiResponse = /** status 202 Successful Response */ JobState;
export type RequestFoodAdjustmentApiArg = {
  foodAdjustmentRequest: FoodAdjustmentRequest;
};
export type GetFoodAdjustmentApiResponse = /** status 200 Successful Response */ FoodAdjustment;
export type GetFoodAdjustmentApiArg = {
  jobId: string;
};
export type ListOauthProvidersApiResponse =
  /** status 200 Successful Response */ OauthProviderInfo[];
export type ListOauthProvidersApiArg = void;
export type StartOauthApiResponse = unknown;
export type StartOauthApiArg = {
  provider: string;
  codeChallenge: string;
  redirectUri: string;
};
export type ExchangeOauthCodeApiResponse = /** status 200 Successful Response */ AuthSession;
export type ExchangeOauthCodeApiArg = {
  oauthProof: OauthProof;
};
export type GetPartnerSettingsApiResponse =
  /** status 200 Successful Response */ PartnerSettingsResponse;
export type GetPartnerSettingsApiArg = void;
export type UpdatePartnerSettingsApiResponse = unknown;
export type UpdatePartnerSettingsApiArg = {
  partnerSettingsUpdate: PartnerSettingsUpdate;
};
export type SetGymLocationApiResponse = unknown;
export type SetGymLocationApiArg = {
  body: DevicePosition | CityChoice;
};
export type DeleteGymLocationApiResponse = unknown;
export type DeleteGymLocationApiArg = void;
export type ListPartnersApiResponse = /** status 200 Successful Response */ PartnerPage;
export type ListPartnersApiArg = {
  km?: number;
  offset?: number;
};
export type GetPartnerApiResponse = /** status 200 Successful Response */ PartnerProfile;
export type GetPartnerApiArg = {
  partnerId: string;
};
export type ListPartnerLinksApiResponse = /** status 200 Successful Response */ PartnerLinks;
export type ListPartnerLinksApiArg = void;
export type UpdatePartnerLinkApiResponse =
  /** status 200 Successful Response */ PartnerLinkResponse;
export type UpdatePartnerLinkApiArg = {
  partnerLinkRequest: PartnerLinkRequest;
};
export type DeletePartnerLinkApiResponse = unknown;
export type DeletePartnerLinkApiArg = {
  partnerId: string;
};
export type RequestPasswordResetApiResponse = unknown;
export type RequestPasswordResetApiArg = {
  passwordResetRequest: PasswordResetRequest;
};
export type ConfirmPasswordResetApiResponse = /** status 200 Successful Response */ AuthSession;
export type ConfirmPasswordResetApiArg = {
  passwordResetConfirmation: PasswordResetConfirmation;
};
export type ListPhotosApiResponse = /** status 200 Successful Response */ PhotoView[];
export type ListPhotosApiArg = void;
export type CreatePhotoApiResponse = /** status 201 Successful Response */ PhotoView;
export type CreatePhotoApiArg = {
  photoUploadFields: {
    date: string;
    forecastDate?: string | null;
    forecastWeightKg?: number | null;
    forecastBodyFatPct?: number | null;
    weeklyRateKg?: number | null;
    file: Blob;
  };
};
export type GetPhotoApiResponse = /** status 200 Successful Response */ PhotoView;
export type GetPhotoApiArg = {
  photoId: string;
};
export type DeletePhotoApiResponse = unknown;
export type DeletePhotoApiArg = {
  photoId: string;
};
export type GetPhotoImageApiResponse = unknown;
export type GetPhotoImageApiArg = {
  photoId: string;
};
export type GetPhotoThumbnailApiResponse = unknown;
export type GetPhotoThumbnailApiArg = {
  photoId: string;
};
export type GetStatsApiResponse = /** status 200 Successful Response */ Stats;
export type GetStatsApiArg = void;
export type ReplaceStatsApiResponse = unknown;
export type ReplaceStatsApiArg = {
  statsUpload: StatsUpload;
};
export type SyncRowsApiResponse = /** status 200 Successful Response */ SyncResponse;
export type SyncRowsApiArg = {
  syncRequest: SyncRequest;
};
export type Account = {
  email: string;
  hasPassword: boolean;
  linkedProviders: string[];
};
export type ErrorBody = {
  code: string;
  params: {
    [key: string]: string | number | number;
  };
  message: string;
};
export type OauthProof = {
  code: string;
  codeVerifier: string;
};
export type Reauthentication = {
  password?: string | null;
  oauth?: OauthProof | null;
};
export type PasswordChange = {
  currentPassword: string;
  newPassword: string;
};
export type AuthSession = {
  token: string;
  userId: string;
  email: string;
};
export type SignupRequest = {
  email: string;
  password: string;
};
export type LoginRequest = {
  email: string;
  password: string;
};
export type CityResult = {
  id: number;
  name: string;
  region: string;
  country: string;
};
export type CrewMemberStatus = {
  userId: string;
  displayName: string;
  hasTrainedThisWeek: boolean;
  isTrainingNow: boolean;
};
export type CrewSummary = {
  id: string;
  name: string;
  streakWeekCount: number;
  /** Longest-standing first. */
  members: CrewMemberStatus[];
};
export type CrewReference = {
  id: string;
};
export type CreateCrewRequest = {
  name: string;
  timeZone: string;
};
export type JoinCrewRequest = {
  inviteCode: string;
};
export type LeaderboardEntry = {
  userId: string;
  displayName: string;
  rank: number;
  heartCount: number;
};
export type CrewDetail = {
  id: string;
  name: string;
  streakWeekCount: number;
  /** Longest-standing first. */
  members: CrewMemberStatus[];
  inviteCode: string;
  /** Null when a block hides the owner. */
  ownerId: string | null;
  /** For the owner only: members hidden by a block, who must stay removable. */
  hiddenMemberIds: string[];
  weeklyLeaderboard: LeaderboardEntry[];
  allTimeLeaderboard: LeaderboardEntry[];
};
export type RenameCrewRequest = {
  name: string;
};
export type LifterName = {
  userId: string;
  displayName: string;
};
export type FeedWorkout = {
  id: string;
  author: LifterName;
  name: string;
  date: string;
  durationMs: number;
  volumeKg: number;
  setCount: number;
  heartCount: number;
  hasOwnHeart: boolean;
};
export type FeedPage = {
  items: FeedWorkout[];
  nextOffset: number | null;
};
export type WeightUnit = 'kg' | 'lb';
export type FeedSet = {
  reps: number;
  weightKg: number;
  assistanceKg: number;
  enteredUnit: WeightUnit;
  isWarmup: boolean;
};
export type FeedExercise = {
  exerciseId: string;
  /** Null for a catalog exercise. */
  customName: string | null;
  sets: FeedSet[];
};
export type FeedWorkoutDetail = {
  id: string;
  author: LifterName;
  name: string;
  date: string;
  durationMs: number;
  volumeKg: number;
  setCount: number;
  heartCount: number;
  hasOwnHeart: boolean;
  exercises: FeedExercise[];
};
export type HeartRequest = {
  sessionId: string;
};
export type TrackedLift = 'bench' | 'deadlift' | 'squat' | 'row' | 'overhead_press';
export type JobStatus = 'pending' | 'done' | 'failed';
export type JobState = {
  id: string;
  status: JobStatus;
  errorCode: string | null;
  remainingSeconds: number;
};
export type UnclearReason = 'no_person' | 'no_reps' | 'unreliable_tracking';
export type CameraView = 'side' | 'front' | 'oblique';
export type FrameView = {
  repNumber: number;
  timeSeconds: number;
  imageUrl: string;
};
export type FaultCode =
  | 'shallow_depth'
  | 'hips_rise_first'
  | 'knees_inward'
  | 'no_hip_lockout'
  | 'bent_arms'
  | 'no_elbow_lockout'
  | 'trunk_swing'
  | 'short_pull'
  | 'lean_back'
  | 'knee_dip'
  | 'shrinking_range'
  | 'uncontrolled_descent';
export type FixView = {
  code: FaultCode;
  repNumbers: number[];
  frame: FrameView;
};
export type SkipReason = 'needs_side_view' | 'needs_front_view' | 'joints_hidden';
export type SkippedCheckView = {
  code: FaultCode;
  reason: SkipReason;
};
export type FormCheckResult = {
  unclearReason: UnclearReason | null;
  repCount: number;
  view: CameraView | null;
  loweringSeconds: number | null;
  liftingSeconds: number | null;
  frame: FrameView | null;
  fixes: FixView[];
  passedChecks: FaultCode[];
  skippedChecks: SkippedCheckView[];
};
export type FormCheckView = {
  id: string;
  exerciseId: string;
  lift: TrackedLift;
  createdAtMs: number;
  videoUrl: string;
  thumbnailUrl: string;
  job: JobState;
  result: FormCheckResult | null;
};
export type Health = {
  database: 'up' | 'down';
  broker: 'up' | 'down';
};
export type BlockRequest = {
  userId: string;
};
export type ReportRequest = {
  userId: string;
  reason: 'harassment' | 'inappropriate' | 'spam' | 'underage' | 'other';
  details: string;
};
export type Sex = 'm' | 'f';
export type FoodGoal = 'lose' | 'maintain' | 'gain';
export type FoodAdjustmentRequest = {
  date: string;
  sex: Sex;
  goal: FoodGoal;
  baseKcal: number;
  weeklyRateKg: number | null;
};
export type AdjustmentLimit = 'max_change' | 'min_base';
export type FoodProposal = {
  kind: 'proposal';
  loggedDayCount: number;
  meanIntakeKcal: number;
  weeklyRateKg: number;
  expenditureKcal: number;
  goalIntakeKcal: number;
  trainingDayShare: number;
  currentBaseKcal: number;
  proposedBaseKcal: number;
  appliedLimit: AdjustmentLimit | null;
};
export type InsufficientFoodData = {
  kind: 'insufficient_data';
  missingDayCount: number;
  isWeeklyRateMissing: boolean;
};
export type FoodAdjustment = {
  outcome: FoodProposal | InsufficientFoodData;
};
export type OauthProviderInfo = {
  name: string;
  displayName: string;
};
export type GymLocation = {
  /** Null for a device position. */
  cityName: string | null;
};
export type PartnerSettingsResponse = {
  isDiscoverable: boolean;
  gymLocation: GymLocation | null;
  contactLine: string;
};
export type PartnerSettingsUpdate = {
  isDiscoverable?: boolean | null;
  contactLine?: string | null;
};
export type DevicePosition = {
  latitude: number;
  longitude: number;
};
export type CityChoice = {
  cityId: number;
};
export type Tier = 'beginner' | 'novice' | 'intermediate' | 'advanced' | 'elite' | 'world_class';
export type Distance = {
  km: number;
  /** Set when either location is a city, which makes `km` approximate. */
  cityName: string | null;
};
export type PartnerSummary = {
  userId: string;
  displayName: string;
  tier: Tier | null;
  compatibility: number | null;
  distance: Distance | null;
};
export type PartnerPage = {
  items: PartnerSummary[];
  nextOffset: number | null;
};
export type ExperienceLevel = 'beginner' | 'intermediate' | 'advanced';
export type MuscleGroup = 'legs' | 'back' | 'chest' | 'shoulders' | 'arms' | 'core';
export type Confidence = 'low' | 'medium' | 'high';
export type MuscleComparison = {
  muscleGroup: MuscleGroup;
  ownKg: number | null;
  partnerKg: number | null;
  /** The lower of the two, if both have data. */
  confidence: Confidence | null;
};
export type LinkState = 'none' | 'incoming' | 'sent' | 'accepted' | 'declined';
export type PartnerProfile = {
  userId: string;
  displayName: string;
  tier: Tier | null;
  compatibility: number | null;
  distance: Distance | null;
  experience: ExperienceLevel;
  weeklyFrequency: number | null;
  workoutCount: number;
  muscles: MuscleComparison[];
  linkState: LinkState;
  /** Null unless the link is accepted. */
  contactLine: string | null;
};
export type PartnerLinks = {
  incoming: PartnerSummary[];
  sent: PartnerSummary[];
  accepted: PartnerSummary[];
};
export type PartnerLinkResponse = {
  linkState: LinkState;
};
export type PartnerLinkRequest = {
  userId: string;
  action: 'request' | 'accept' | 'decline';
};
export type PasswordResetRequest = {
  email: string;
  language?: string;
};
export type PasswordResetConfirmation = {
  email: string;
  code: string;
  newPassword: string;
};
export type PhotoNoteCode =
  | 'no_person'
  | 'too_dark'
  | 'too_bright'
  | 'well_lit'
  | 'too_far'
  | 'cropped'
  | 'well_framed'
  | 'turned'
  | 'outline_hidden'
  | 'front_baseline'
  | 'side_baseline'
  | 'pose_differs'
  | 'pose_matches'
  | 'waist_narrower'
  | 'waist_wider'
  | 'hips_narrower'
  | 'hips_wider'
  | 'outline_unchanged';
export type PhotoNoteView = {
  code: PhotoNoteCode;
  referenceDate: string | null;
  changePct: number | null;
};
export type WeightDirection = 'losing' | 'steady' | 'gaining';
export type FutureYou = {
  direction: WeightDirection;
  date: string;
  weightKg: number;
  weeklyRateKg: number;
  bodyFatPct: number | null;
};
export type PhotoResult = {
  notes: PhotoNoteView[];
  futureYou: FutureYou | null;
};
export type PhotoView = {
  id: string;
  date: string;
  imageUrl: string;
  thumbnailUrl: string;
  job: JobState;
  result: PhotoResult | null;
};
export type PersonalRecordRow = {
  exerciseId: string;
  e1rmKg: number;
  setId: string;
  achievedAtMs: number;
};
export type DotsSnapshotRow = {
  date: string;
  squatKg: number;
  benchKg: number;
  deadliftKg: number;
  bodyweightKg: number;
  score: number;
  tier: Tier;
};
export type MuscleScoreRow = {
  muscleGroup: MuscleGroup;
  avgWorkingKg: number;
  exerciseCount: number;
  setCount: number;
  confidence: Confidence;
};
export type Stats = {
  date: string;
  personalRecords: PersonalRecordRow[];
  dotsSnapshots: DotsSnapshotRow[];
  muscleScores: MuscleScoreRow[];
  currentTier: Tier | null;
  weeklyFrequency: number;
};
export type SyncCursor = {
  epoch: string;
  version: number;
};
export type StatsUpload = {
  date: string;
  personalRecords: PersonalRecordRow[];
  dotsSnapshots: DotsSnapshotRow[];
  muscleScores: MuscleScoreRow[];
  currentTier: Tier | null;
  weeklyFrequency: number;
  cursor: SyncCursor;
};
export type AppliedResult = {
  operationId: string;
  status: 'applied';
  version: number;
};
export type DuplicateResult = {
  operationId: string;
  status: 'duplicate';
};
export type RejectedResult = {
  operationId: string;
  status: 'rejected';
  error: ErrorBody;
};
export type Entity =
  | 'profile'
  | 'trainingSettings'
  | 'foodSettings'
  | 'exercise'
  | 'routine'
  | 'workout'
  | 'bodyEntry'
  | 'recoveryCheckin'
  | 'meal'
  | 'plannedTrainingDay'
  | 'activeWorkout';
export type Mode = 'train_together' | 'sharp' | 'consistency';
export type WeeklyTarget = {
  weekStart: string;
  dayCount: number;
};
export type ProfileRow = {
  id: string;
  displayName: string;
  sex: Sex;
  birthYear: number;
  experience: ExperienceLevel;
  units: WeightUnit;
  language: string;
  mode: Mode;
  preferredWeeklyDayCount: number;
  weeklyTargets: WeeklyTarget[];
};
export type Plate = {
  weight: number;
  pairCount: number;
};
export type PlateInventory = {
  barWeight: number;
  plates: Plate[];
};
export type PlateInventories = {
  kg: PlateInventory;
  lb: PlateInventory;
};
export type TrainingSettingsRow = {
  id: string;
  defaultRestSeconds: number;
  restSecondsByExerciseId: {
    [key: string]: number;
  };
  isRpeEnabled: boolean;
  plateInventories: PlateInventories;
};
export type FoodSettingsRow = {
  id: string;
  goal: FoodGoal;
  baseKcal: number | null;
  lastAdjustmentDate: string | null;
};
export type Equipment = 'barbell' | 'dumbbell' | 'machine' | 'cable' | 'bodyweight' | 'other';
export type ExerciseRow = {
  id: string;
  name: string;
  muscleGroup: MuscleGroup;
  equipment: Equipment;
  trackedLift: TrackedLift | null;
  isAssisted: boolean;
  isCustom: boolean;
  isArchived: boolean;
  mergedIntoId: string | null;
};
export type RoutineExerciseRow = {
  exerciseId: string;
  notes: string;
  supersetGroup: number | null;
  setCount: number;
  targetReps: number;
};
export type RoutineRow = {
  id: string;
  name: string;
  position: number;
  exercises: RoutineExerciseRow[];
};
export type TrainingPlan = 'deload' | 'normal' | 'hard';
export type SetRow = {
  reps: number;
  weightKg: number;
  assistanceKg: number;
  enteredUnit: WeightUnit;
  isWarmup: boolean;
  rpe: number | null;
  e1rmKg: number | null;
};
export type WorkoutExerciseRow = {
  exerciseId: string;
  notes: string;
  supersetGroup: number | null;
  sets: SetRow[];
};
export type WorkoutRow = {
  id: string;
  date: string;
  name: string;
  startedAtMs: number;
  endedAtMs: number;
  notes: string;
  routineId: string | null;
  plan: TrainingPlan | null;
  importId: string | null;
  importKey: string | null;
  exercises: WorkoutExerciseRow[];
};
export type BodyEntryRow = {
  id: string;
  date: string;
  weightKg: number;
  bodyFatPct: number | null;
};
export type RecoveryCheckinRow = {
  id: string;
  date: string;
  sleepHours: number;
  sleepQuality: number;
  soreness: number;
  readiness: number;
};
export type MealRow = {
  id: string;
  date: string;
  name: string;
  kcal: number;
  proteinG: number;
  loggedAtMs: number;
};
export type PlannedTrainingDayRow = {
  id: string;
  date: string;
  isPlanned: boolean;
};
export type ActiveWorkoutRow = {
  id: string;
  date: string;
  startedAtMs: number;
};
export type SyncChange = {
  entity: Entity;
  rowId: string;
  version: number;
  row:
    | ProfileRow
    | TrainingSettingsRow
    | FoodSettingsRow
    | ExerciseRow
    | RoutineRow
    | WorkoutRow
    | BodyEntryRow
    | RecoveryCheckinRow
    | MealRow
    | PlannedTrainingDayRow
    | ActiveWorkoutRow
    | null;
};
export type SyncResponse = {
  results: (AppliedResult | DuplicateResult | RejectedResult)[];
  changes: SyncChange[];
  cursor: SyncCursor;
  hasMore: boolean;
  restoredVersion: number | null;
};
export type SyncOperation = {
  id: string;
  entity: Entity;
  rowId: string;
  row:
    | ProfileRow
    | TrainingSettingsRow
    | FoodSettingsRow
    | ExerciseRow
    | RoutineRow
    | WorkoutRow
    | BodyEntryRow
    | RecoveryCheckinRow
    | MealRow
    | PlannedTrainingDayRow
    | ActiveWorkoutRow
    | null;
  baseVersion: number;
  baseOperationId: string | null;
};
export type SyncRequest = {
  cursor: SyncCursor | null;
  operations: SyncOperation[];
};
export const {
  useGetAccountQuery,
  useLazyGetAccountQuery,
  useDeleteAccountMutation,
  useChangePasswordMutation,
  useLinkIdentityMutation,
  useUnlinkIdentityMutation,
  useSignUpMutation,
  useLogInMutation,
  useRefreshSessionMutation,
  useLogOutMutation,
  useSearchCitiesQuery,
  useLazySearchCitiesQuery,
  useListCrewsQuery,
  useLazyListCrewsQuery,
  useCreateCrewMutation,
  useJoinCrewMutation,
  useGetCrewQuery,
  useLazyGetCrewQuery,
  useRenameCrewMutation,
  useDeleteCrewMutation,
  useReplaceInviteCodeMutation,
  useRemoveCrewMemberMutation,
  useExportDataQuery,
  useLazyExportDataQuery,
  useListCrewWorkoutsQuery,
  useLazyListCrewWorkoutsQuery,
  useListPartnerWorkoutsQuery,
  useLazyListPartnerWorkoutsQuery,
  useGetSharedWorkoutQuery,
  useLazyGetSharedWorkoutQuery,
  useGiveHeartMutation,
  useListFormChecksQuery,
  useLazyListFormChecksQuery,
  useCreateFormCheckMutation,
  useGetFormCheckQuery,
  useLazyGetFormCheckQuery,
  useDeleteFormCheckMutation,
  useGetFormCheckVideoQuery,
  useLazyGetFormCheckVideoQuery,
  useGetFormCheckThumbnailQuery,
  useLazyGetFormCheckThumbnailQuery,
  useGetFormCheckFrameQuery,
  useLazyGetFormCheckFrameQuery,
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useGetJobQuery,
  useLazyGetJobQuery,
  useRetryJobMutation,
  useListBlocksQuery,
  useLazyListBlocksQuery,
  useBlockUserMutation,
  useUnblockUserMutation,
  useReportUserMutation,
  useRequestFoodAdjustmentMutation,
  useGetFoodAdjustmentQuery,
  useLazyGetFoodAdjustmentQuery,
  useListOauthProvidersQuery,
  useLazyListOauthProvidersQuery,
  useStartOauthQuery,
  useLazyStartOauthQuery,
  useExchangeOauthCodeMutation,
  useGetPartnerSettingsQuery,
  useLazyGetPartnerSettingsQuery,
  useUpdatePartnerSettingsMutation,
  useSetGymLocationMutation,
  useDeleteGymLocationMutation,
  useListPartnersQuery,
  useLazyListPartnersQuery,
  useGetPartnerQuery,
  useLazyGetPartnerQuery,
  useListPartnerLinksQuery,
  useLazyListPartnerLinksQuery,
  useUpdatePartnerLinkMutation,
  useDeletePartnerLinkMutation,
  useRequestPasswordResetMutation,
  useConfirmPasswordResetMutation,
  useListPhotosQuery,
  useLazyListPhotosQuery,
  useCreatePhotoMutation,
  useGetPhotoQuery,
  useLazyGetPhotoQuery,
  useDeletePhotoMutation,
  useGetPhotoImageQuery,
  useLazyGetPhotoImageQuery,
  useGetPhotoThumbnailQuery,
  useLazyGetPhotoThumbnailQuery,
  useGetStatsQuery,
  useLazyGetStatsQuery,
  useReplaceStatsMutation,
  useSyncRowsMutation,
} = injectedRtkApi;
