import { baseApi as api } from "./baseApi";
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
    getCatalog: build.query<GetCatalogApiResponse, GetCatalogApiArg>({
      query: () => ({ url: `/catalog` }),
    }),
    requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
      query: (queryArg) => ({
        url: `/auth/request-code`,
        method: "POST",
        body: queryArg.codeRequest,
      }),
    }),
    verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
      query: (queryArg) => ({
        url: `/auth/verify`,
        method: "POST",
        body: queryArg.codeVerification,
      }),
    }),
    refreshToken: build.mutation<RefreshTokenApiResponse, RefreshTokenApiArg>({
      query: () => ({ url: `/auth/refresh`, method: "POST" }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: () => ({ url: `/auth/sign-out`, method: "POST" }),
    }),
    getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
      query: () => ({ url: `/me` }),
    }),
    deleteAccount: build.mutation<
      DeleteAccountApiResponse,
      DeleteAccountApiArg
    >({
      query: () => ({ url: `/me`, method: "DELETE" }),
    }),
    updateAccount: build.mutation<
      UpdateAccountApiResponse,
      UpdateAccountApiArg
    >({
      query: (queryArg) => ({
        url: `/me`,
        method: "PATCH",
        body: queryArg.accountUpdate,
      }),
    }),
    createSong: build.mutation<CreateSongApiResponse, CreateSongApiArg>({
      query: (queryArg) => ({
        url: `/songs`,
        method: "POST",
        body: queryArg.songRequest,
      }),
    }),
    listSongs: build.query<ListSongsApiResponse, ListSongsApiArg>({
      query: (queryArg) => ({
        url: `/songs`,
        params: {
          query: queryArg.query,
        },
      }),
    }),
    retrySong: build.mutation<RetrySongApiResponse, RetrySongApiArg>({
      query: (queryArg) => ({
        url: `/songs/${queryArg.songId}/retry`,
        method: "POST",
      }),
    }),
    getSong: build.query<GetSongApiResponse, GetSongApiArg>({
      query: (queryArg) => ({ url: `/songs/${queryArg.songId}` }),
    }),
    renameSong: build.mutation<RenameSongApiResponse, RenameSongApiArg>({
      query: (queryArg) => ({
        url: `/songs/${queryArg.songId}`,
        method: "PATCH",
        body: queryArg.songUpdate,
      }),
    }),
    deleteSong: build.mutation<DeleteSongApiResponse, DeleteSongApiArg>({
      query: (queryArg) => ({
        url: `/songs/${queryArg.songId}`,
        method: "DELETE",
      }),
    }),
    getSongNotes: build.query<GetSongNotesApiResponse, GetSongNotesApiArg>({
      query: (queryArg) => ({ url: `/songs/${queryArg.songId}/notes` }),
    }),
    previewNotes: build.mutation<PreviewNotesApiResponse, PreviewNotesApiArg>({
      query: (queryArg) => ({
        url: `/notes/preview`,
        method: "POST",
        body: queryArg.notesPreviewRequest,
      }),
    }),
    importNotes: build.mutation<ImportNotesApiResponse, ImportNotesApiArg>({
      query: (queryArg) => ({
        url: `/notes/import`,
        method: "POST",
        body: queryArg.bodyImportNotes,
      }),
    }),
    getSongAudio: build.query<GetSongAudioApiResponse, GetSongAudioApiArg>({
      query: (queryArg) => ({
        url: `/songs/${queryArg.songId}/audio`,
        params: {
          mix: queryArg.mix,
        },
      }),
    }),
    requestStems: build.mutation<RequestStemsApiResponse, RequestStemsApiArg>({
      query: (queryArg) => ({
        url: `/songs/${queryArg.songId}/stems`,
        method: "POST",
      }),
    }),
    downloadMedia: build.query<DownloadMediaApiResponse, DownloadMediaApiArg>({
      query: (queryArg) => ({
        url: `/media/${queryArg.signature}/${queryArg.fileName}`,
      }),
    }),
    listPlaylists: build.query<ListPlaylistsApiResponse, ListPlaylistsApiArg>({
      query: () => ({ url: `/playlists` }),
    }),
    createPlaylist: build.mutation<
      CreatePlaylistApiResponse,
      CreatePlaylistApiArg
    >({
      query: (queryArg) => ({
        url: `/playlists`,
        method: "POST",
        body: queryArg.playlistRequest,
      }),
    }),
    renamePlaylist: build.mutation<
      RenamePlaylistApiResponse,
      RenamePlaylistApiArg
    >({
      query: (queryArg) => ({
        url: `/playlists/${queryArg.playlistId}`,
        method: "PATCH",
        body: queryArg.playlistRequest,
      }),
    }),
    deletePlaylist: build.mutation<
      DeletePlaylistApiResponse,
      DeletePlaylistApiArg
    >({
      query: (queryArg) => ({
        url: `/playlists/${queryArg.playlistId}`,
        method: "DELETE",
      }),
    }),
    addPlaylistSong: build.mutation<
      AddPlaylistSongApiResponse,
      AddPlaylistSongApiArg
    >({
      query: (queryArg) => ({
        url: `/playlists/${queryArg.playlistId}/songs/${queryArg.songId}`,
        method: "PUT",
      }),
    }),
    removePlaylistSong: build.mutation<
      RemovePlaylistSongApiResponse,
      RemovePlaylistSongApiArg
    >({
      query: (queryArg) => ({
        url: `/playlists/${queryArg.playlistId}/songs/${queryArg.songId}`,
        method: "DELETE",
      }),
    }),
    movePlaylistSong: build.mutation<
      MovePlaylistSongApiResponse,
      MovePlaylistSongApiArg
    >({
      query: (queryArg) => ({
        url: `/playlists/${queryArg.playlistId}/songs/${queryArg.songId}/move`,
        method: "POST",
        body: queryArg.playlistMove,
      }),
    }),
    createShare: build.mutation<CreateShareApiResponse, CreateShareApiArg>({
      query: (queryArg) => ({
        url: `/songs/${queryArg.songId}/share`,
        method: "POST",
      }),
    }),
    revokeShare: build.mutation<RevokeShareApiResponse, RevokeShareApiArg>({
      query: (queryArg) => ({
        url: `/songs/${queryArg.songId}/share`,
        method: "DELETE",
      }),
    }),
    getSharedSong: build.query<GetSharedSongApiResponse, GetSharedSongApiArg>({
      query: (queryArg) => ({ url: `/shares/${queryArg.token}` }),
    }),
    getSharedSongAudio: build.query<
      GetSharedSongAudioApiResponse,
      GetSharedSongAudioApiArg
    >({
      query: (queryArg) => ({
        url: `/shares/${queryArg.token}/audio`,
        params: {
          mix: queryArg.mix,
        },
      }),
    }),
    saveSharedSong: build.mutation<
      SaveSharedSongApiResponse,
      SaveSharedSongApiArg
    >({
      query: (queryArg) => ({
        url: `/shares/${queryArg.token}/copy`,
        method: "POST",
      }),
    }),
    reportSong: build.mutation<ReportSongApiResponse, ReportSongApiArg>({
      query: (queryArg) => ({
        url: `/songs/${queryArg.songId}/reports`,
        method: "POST",
        body: queryArg.reportSubmission,
      }),
    }),
    reportSharedSong: build.mutation<
      ReportSharedSongApiResponse,
      ReportSharedSongApiArg
    >({
      query: (queryArg) => ({
        url: `/shares/${queryArg.token}/reports`,
        method: "POST",
        body: queryArg.reportSubmission,
      }),
    }),
    createHelpRequest: build.mutation<
      CreateHelpRequestApiResponse,
      CreateHelpRequestApiArg
    >({
      query: (queryArg) => ({
        url: `/help-requests`,
        method: "POST",
        body: queryArg.helpSubmission,
      }),
    }),
    listQuizCards: build.query<ListQuizCardsApiResponse, ListQuizCardsApiArg>({
      query: (queryArg) => ({
        url: `/quiz/cards`,
        params: {
          songId: queryArg.songId,
        },
      }),
    }),
    removeQuizCard: build.mutation<
      RemoveQuizCardApiResponse,
      RemoveQuizCardApiArg
    >({
      query: (queryArg) => ({
        url: `/quiz/cards/${queryArg.cardId}`,
        method: "DELETE",
      }),
    }),
    listQuizReviews: build.query<
      ListQuizReviewsApiResponse,
      ListQuizReviewsApiArg
    >({
      query: (queryArg) => ({
        url: `/quiz/reviews`,
        params: {
          after: queryArg.after,
        },
      }),
    }),
    appendQuizReviews: build.mutation<
      AppendQuizReviewsApiResponse,
      AppendQuizReviewsApiArg
    >({
      query: (queryArg) => ({
        url: `/quiz/reviews`,
        method: "POST",
        body: queryArg.quizReviewBatch,
      }),
    }),
    submitPurchase: build.mutation<
      SubmitPurchaseApiResponse,
      SubmitPurchaseApiArg
    >({
      query: (queryArg) => ({
        url: `/billing/purchases`,
        method: "POST",
        body: queryArg.purchaseSubmission,
      }),
    }),
    receiveStoreNotification: build.mutation<
      ReceiveStoreNotificationApiResponse,
      ReceiveStoreNotificationApiArg
    >({
      query: (queryArg) => ({
        url: `/billing/notifications/${queryArg.store}`,
        method: "POST",
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type GetHealthApiResponse = /** status 200 Successful Response */ Health;
export type GetHealthApiArg = void;
export type GetCatalogApiResponse =
  /** status 200 Successful Response */ Catalog;
export type GetCatalogApiArg = void;
export type RequestCodeApiResponse = unknown;
export type RequestCodeApiArg = {
  codeRequest: CodeRequest;
};
export type VerifyCodeApiResponse =
  /** status 200 Successful Response */ SignInResult;
export type VerifyCodeApiArg = {
  codeVerification: CodeVerification;
};
export type RefreshTokenApiResponse =
  /** status 200 Successful Response */ SessionToken;
export type RefreshTokenApiArg = void;
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type GetAccountApiResponse =
  /** status 200 Successful Response */ Account;
export type GetAccountApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type UpdateAccountApiResponse =
  /** status 200 Successful Response */ Account;
export type UpdateAccountApiArg = {
  accountUpdate: AccountUpdate;
};
export type CreateSongApiResponse =
  /** status 202 Successful Response */ SongSummary;
export type CreateSongApiArg = {
  songRequest: SongRequest;
};
export type ListSongsApiResponse =
  /** status 200 Successful Response */ SongSummary[];
export type ListSongsApiArg = {
  query?: string;
};
export type RetrySongApiResponse =
  /** status 202 Successful Response */ SongSummary;
export type RetrySongApiArg = {
  songId: string;
};
export type GetSongApiResponse =
  /** status 200 Successful Response */ SongDetail;
export type GetSongApiArg = {
  songId: string;
};
export type RenameSongApiResponse =
  /** status 200 Successful Response */ SongSummary;
export type RenameSongApiArg = {
  songId: string;
  songUpdate: SongUpdate;
};
export type DeleteSongApiResponse = unknown;
export type DeleteSongApiArg = {
  songId: string;
};
export type GetSongNotesApiResponse =
  /** status 200 Successful Response */ SongNotes;
export type GetSongNotesApiArg = {
  songId: string;
};
export type PreviewNotesApiResponse =
  /** status 200 Successful Response */ NotesPreview;
export type PreviewNotesApiArg = {
  notesPreviewRequest: NotesPreviewRequest;
};
export type ImportNotesApiResponse =
  /** status 200 Successful Response */ ImportedNotes;
export type ImportNotesApiArg = {
  bodyImportNotes: BodyImportNotes;
};
export type GetSongAudioApiResponse =
  /** status 200 Successful Response */ SongAudio;
export type GetSongAudioApiArg = {
  songId: string;
  mix?: AudioMix;
};
export type RequestStemsApiResponse =
  /** status 200 Successful Response */ SongStems;
export type RequestStemsApiArg = {
  songId: string;
};
export type DownloadMediaApiResponse = unknown;
export type DownloadMediaApiArg = {
  signature: string;
  fileName: string;
};
export type ListPlaylistsApiResponse =
  /** status 200 Successful Response */ PlaylistDetail[];
export type ListPlaylistsApiArg = void;
export type CreatePlaylistApiResponse =
  /** status 201 Successful Response */ PlaylistDetail;
export type CreatePlaylistApiArg = {
  playlistRequest: PlaylistRequest;
};
export type RenamePlaylistApiResponse =
  /** status 200 Successful Response */ PlaylistDetail;
export type RenamePlaylistApiArg = {
  playlistId: string;
  playlistRequest: PlaylistRequest;
};
export type DeletePlaylistApiResponse = unknown;
export type DeletePlaylistApiArg = {
  playlistId: string;
};
export type AddPlaylistSongApiResponse =
  /** status 200 Successful Response */ PlaylistDetail;
export type AddPlaylistSongApiArg = {
  playlistId: string;
  songId: string;
};
export type RemovePlaylistSongApiResponse =
  /** status 200 Successful Response */ PlaylistDetail;
export type RemovePlaylistSongApiArg = {
  playlistId: string;
  songId: string;
};
export type MovePlaylistSongApiResponse =
  /** status 200 Successful Response */ PlaylistDetail;
export type MovePlaylistSongApiArg = {
  playlistId: string;
  songId: string;
  playlistMove: PlaylistMove;
};
export type CreateShareApiResponse =
  /** status 200 Successful Response */ Share;
export type CreateShareApiArg = {
  songId: string;
};
export type RevokeShareApiResponse = unknown;
export type RevokeShareApiArg = {
  songId: string;
};
export type GetSharedSongApiResponse =
  /** status 200 Successful Response */ SharedSong;
export type GetSharedSongApiArg = {
  token: string;
};
export type GetSharedSongAudioApiResponse =
  /** status 200 Successful Response */ SongAudio;
export type GetSharedSongAudioApiArg = {
  token: string;
  mix?: AudioMix;
};
export type SaveSharedSongApiResponse =
  /** status 200 Successful Response */ SongSummary;
export type SaveSharedSongApiArg = {
  token: string;
};
export type ReportSongApiResponse =
  /** status 201 Successful Response */ SubmissionReceipt;
export type ReportSongApiArg = {
  songId: string;
  reportSubmission: ReportSubmission;
};
export type ReportSharedSongApiResponse =
  /** status 201 Successful Response */ SubmissionReceipt;
export type ReportSharedSongApiArg = {
  token: string;
  reportSubmission: ReportSubmission;
};
export type CreateHelpRequestApiResponse =
  /** status 201 Successful Response */ SubmissionReceipt;
export type CreateHelpRequestApiArg = {
  helpSubmission: HelpSubmission;
};
export type ListQuizCardsApiResponse =
  /** status 200 Successful Response */ QuizCard[];
export type ListQuizCardsApiArg = {
  songId?: string | null;
};
export type RemoveQuizCardApiResponse = unknown;
export type RemoveQuizCardApiArg = {
  cardId: string;
};
export type ListQuizReviewsApiResponse =
  /** status 200 Successful Response */ QuizReviewPage;
export type ListQuizReviewsApiArg = {
  after?: number;
};
export type AppendQuizReviewsApiResponse = unknown;
export type AppendQuizReviewsApiArg = {
  quizReviewBatch: QuizReviewBatch;
};
export type SubmitPurchaseApiResponse =
  /** status 200 Successful Response */ Account;
export type SubmitPurchaseApiArg = {
  purchaseSubmission: PurchaseSubmission;
};
export type ReceiveStoreNotificationApiResponse = unknown;
export type ReceiveStoreNotificationApiArg = {
  store: StoreName;
};
export type Health = {
  status: "ok";
  workerSlotCount: number;
};
export type ErrorCode =
  | "invalid_request"
  | "body_too_large"
  | "unauthorized"
  | "not_found"
  | "method_not_allowed"
  | "rate_limited"
  | "internal_error"
  | "service_unavailable"
  | "age_restricted"
  | "code_incorrect"
  | "code_expired"
  | "mail_unavailable"
  | "email_rejected"
  | "notes_too_short"
  | "notes_too_long"
  | "notes_only_links_or_images"
  | "notes_not_english"
  | "notes_no_facts"
  | "notes_purged"
  | "title_blocked"
  | "upgrade_required"
  | "quota_exceeded"
  | "too_many_unfinished_songs"
  | "queue_busy"
  | "song_not_ready"
  | "song_not_failed"
  | "song_hidden"
  | "media_url_expired"
  | "share_unavailable"
  | "too_many_playlists"
  | "import_unsupported_format"
  | "import_too_large"
  | "import_too_many_pages"
  | "import_encrypted"
  | "import_no_text"
  | "import_unreadable"
  | "import_timeout"
  | "purchase_invalid"
  | "purchase_expired"
  | "purchase_other_account"
  | "store_unavailable";
export type ErrorResponse = {
  code: ErrorCode;
  message: string;
};
export type Subject =
  | "Biology"
  | "Chemistry"
  | "Physics"
  | "Maths"
  | "History"
  | "Geography"
  | "English Literature"
  | "RS"
  | "English Language"
  | "Computer Science"
  | "Psychology"
  | "Economics"
  | "Business"
  | "US History"
  | "US Government"
  | "SAT Math"
  | "SAT Reading and Writing"
  | "Other";
export type Tier = "free" | "plus" | "pro";
export type LengthOption = "short" | "standard" | "long";
export type TierLimits = {
  dailyGenerationCount: number;
  lengthOptions: LengthOption[];
  minNotesLength: number;
  maxNotesLength: number;
  hasStems: boolean;
};
export type TierDescription = {
  tier: Tier;
  limits: TierLimits;
};
export type LengthLimit = {
  lengthOption: LengthOption;
  maxDurationSeconds: number;
};
export type ImportLimits = {
  maxFileSizeBytes: number;
  maxPageCount: number;
  extensions: string[];
};
export type Catalog = {
  subjects: Subject[];
  tiers: TierDescription[];
  lengthLimits: LengthLimit[];
  importLimits: ImportLimits;
  maxTitleLength: number;
  maxDisplayNameLength: number;
  maxReportCommentLength: number;
  maxHelpMessageLength: number;
};
export type CodeRequest = {
  email: string;
};
export type Quota = {
  dailyCount: number;
  remainingCount: number;
  resetsAt: string;
};
export type Account = {
  id: string;
  email: string;
  displayName: string;
  birthYear: number;
  timezone: string;
  tier: Tier;
  tierExpiresAt: string | null;
  isTierRenewing: boolean;
  limits: TierLimits;
  quota: Quota;
};
export type SignInResult = {
  token: string;
  expiresAt: string;
  account: Account;
};
export type CodeVerification = {
  email: string;
  code: string;
  birthYear: number;
  hasHadBirthday?: boolean | null;
  timezone: string;
};
export type SessionToken = {
  token: string;
  expiresAt: string;
};
export type AccountUpdate = {
  displayName?: string | null;
  timezone?: string | null;
};
export type Level = "gcse" | "a_level" | "us_high_school" | "sat" | "other";
export type Genre =
  | "drill"
  | "indie_pop"
  | "musical_theatre"
  | "trap"
  | "pop"
  | "rock"
  | "rap"
  | "acoustic";
export type SongStatus =
  | "queued"
  | "screening_notes"
  | "writing_lyrics"
  | "composing"
  | "screening_lyrics"
  | "ready"
  | "blocked"
  | "failed"
  | "hidden";
export type HarmCategory =
  | "hate"
  | "bullying"
  | "self_harm"
  | "sexual_content"
  | "violence"
  | "dangerous_instructions";
export type SongSummary = {
  id: string;
  title: string;
  subject: Subject;
  level: Level;
  genre: Genre;
  lengthOption: LengthOption;
  status: SongStatus;
  blockReason: HarmCategory | null;
  seed: number;
  durationMs: number | null;
  factCount: number | null;
  coveredFactCount: number | null;
  sourceSongId: string | null;
  isShared: boolean;
  createdAt: string;
  updatedAt: string;
};
export type SongRequest = {
  idempotencyKey: string;
  title: string;
  subject: Subject;
  level: Level;
  genre: Genre;
  lengthOption: LengthOption;
  notes: string;
  replacesSongId?: string | null;
};
export type SectionKind = "verse" | "chorus" | "bridge";
export type SongWord = {
  text: string;
  startMs: number;
  endMs: number;
  isKeyTerm: boolean;
};
export type SongLine = {
  index: number;
  text: string;
  startMs: number;
  endMs: number;
  section: SectionKind;
  sectionIndex: number;
  words: SongWord[];
};
export type SongDetail = {
  id: string;
  title: string;
  subject: Subject;
  level: Level;
  genre: Genre;
  lengthOption: LengthOption;
  status: SongStatus;
  blockReason: HarmCategory | null;
  seed: number;
  durationMs: number | null;
  factCount: number | null;
  coveredFactCount: number | null;
  sourceSongId: string | null;
  isShared: boolean;
  createdAt: string;
  updatedAt: string;
  lines: SongLine[];
};
export type SongUpdate = {
  title: string;
};
export type NotesState = "available" | "purged" | "saved_copy";
export type SourceSpan = {
  start: number;
  end: number;
};
export type LineSource = {
  lineIndex: number;
  spans: SourceSpan[];
};
export type SongNotes = {
  state: NotesState;
  text: string | null;
  purgeAfter: string | null;
  lines: LineSource[];
  remainingNotes: string | null;
};
export type NotesPreview = {
  factCount: number;
  coveredFactCount: number;
};
export type NotesPreviewRequest = {
  title?: string;
  notes: string;
  genre: Genre;
  lengthOption: LengthOption;
};
export type ImportedNotes = {
  text: string;
};
export type BodyImportNotes = {
  file: Blob;
};
export type SongAudio = {
  url: string;
  sizeBytes: number;
  expiresAt: string;
};
export type AudioMix = "full" | "gaps";
export type StemKind = "vocals" | "drums" | "bass" | "music";
export type StemFormat = "flac" | "wav";
export type StemFile = {
  url: string;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
  kind: StemKind;
  format: StemFormat;
};
export type DownloadFile = {
  url: string;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
};
export type SongStems = {
  files: StemFile[];
  archive: DownloadFile;
  expiresAt: string;
};
export type PlaylistDetail = {
  id: string;
  name: string;
  subject: Subject | null;
  isAuto: boolean;
  songIds: string[];
  createdAt: string;
};
export type PlaylistRequest = {
  name: string;
};
export type PlaylistMove = {
  toIndex: number;
};
export type Share = {
  token: string;
  url: string;
};
export type SharedSong = {
  title: string;
  subject: Subject;
  level: Level;
  genre: Genre;
  seed: number;
  durationMs: number;
  lines: SongLine[];
  savedSongId: string | null;
};
export type SubmissionReceipt = {
  id: string;
  createdAt: string;
};
export type ReportReason =
  "harmful" | "inaccurate_facts" | "offensive_lyrics" | "other";
export type ReportSubmission = {
  reason: ReportReason;
  comment?: string | null;
};
export type HelpCategory = "question" | "bug" | "song_review";
export type HelpSubmission = {
  category: HelpCategory;
  songId?: string | null;
  message: string;
};
export type QuizCardWord = {
  text: string;
  isKeyTerm: boolean;
};
export type QuizCard = {
  id: string;
  songId: string;
  lineIndex: number;
  words: QuizCardWord[];
  startMs: number;
  endMs: number;
};
export type ReviewRating = "again" | "good";
export type QuizReview = {
  id: string;
  cardId: string;
  rating: ReviewRating;
  reviewedAt: string;
};
export type QuizReviewPage = {
  reviews: QuizReview[];
  cursor: number;
  hasMore: boolean;
};
export type QuizReviewBatch = {
  reviews: QuizReview[];
};
export type StoreName = "app_store" | "google_play";
export type PurchaseSubmission = {
  store: StoreName;
  receipt: string;
};
export const {
  useGetHealthQuery,
  useGetCatalogQuery,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useRefreshTokenMutation,
  useSignOutMutation,
  useGetAccountQuery,
  useDeleteAccountMutation,
  useUpdateAccountMutation,
  useCreateSongMutation,
  useListSongsQuery,
  useRetrySongMutation,
  useGetSongQuery,
  useRenameSongMutation,
  useDeleteSongMutation,
  useGetSongNotesQuery,
  usePreviewNotesMutation,
  useImportNotesMutation,
  useGetSongAudioQuery,
  useRequestStemsMutation,
  useDownloadMediaQuery,
  useListPlaylistsQuery,
  useCreatePlaylistMutation,
  useRenamePlaylistMutation,
  useDeletePlaylistMutation,
  useAddPlaylistSongMutation,
  useRemovePlaylistSongMutation,
  useMovePlaylistSongMutation,
  useCreateShareMutation,
  useRevokeShareMutation,
  useGetSharedSongQuery,
  useGetSharedSongAudioQuery,
  useSaveSharedSongMutation,
  useReportSongMutation,
  useReportSharedSongMutation,
  useCreateHelpRequestMutation,
  useListQuizCardsQuery,
  useRemoveQuizCardMutation,
  useListQuizReviewsQuery,
  useAppendQuizReviewsMutation,
  useSubmitPurchaseMutation,
  useReceiveStoreNotificationMutation,
} = injectedRtkApi;
