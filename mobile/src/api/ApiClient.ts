import type {
  Account,
  LoginInput,
  PasswordResetInput,
  RegisterInput,
  ResetRequestInput,
} from '@glimmerlane/core/model/account';
import type { ClaimInput, Redemption } from '@glimmerlane/core/model/claim';
import type { DraftInput, OwnedTrail, TrailDraft } from '@glimmerlane/core/model/draft';
import type { Favourite, FavouriteChange } from '@glimmerlane/core/model/favourite';
import type { Bounds } from '@glimmerlane/core/model/geometry';
import type { Guide, SpeechSample } from '@glimmerlane/core/model/guide';
import type { TrailPack } from '@glimmerlane/core/model/pack';
import type {
  Photo,
  PhotoInput,
  PhotoPage,
  ReviewInput,
  ReviewState,
} from '@glimmerlane/core/model/photo';
import type {
  Coverage,
  SearchResults,
  TrailDetail,
  TrailList,
} from '@glimmerlane/core/model/trail';
import type { Vote, VoteResults, VotingAction } from '@glimmerlane/core/model/vote';
import type { UploadPart } from '../device/files/FileStore';

/** The server's HTTP API. Every method rejects with an `ApiError`. */
export interface ApiClient {
  register(input: RegisterInput): Promise<{ token: string }>;
  logIn(input: LoginInput): Promise<{ token: string }>;
  requestPasswordReset(input: ResetRequestInput): Promise<void>;
  resetPassword(input: PasswordResetInput): Promise<{ token: string }>;
  getAccount(): Promise<Account>;
  deleteAccount(): Promise<void>;

  getCoverage(): Promise<Coverage>;
  listTrails(bounds: Bounds): Promise<TrailList>;
  searchByName(text: string): Promise<SearchResults>;
  getTrail(trailId: string): Promise<TrailDetail>;
  getPack(trailId: string): Promise<TrailPack>;
  getGuideGreeting(guide: Guide): Promise<SpeechSample>;

  listOwnedTrails(): Promise<{ trails: OwnedTrail[] }>;
  getDraft(trailId: string): Promise<TrailDraft>;
  saveDraft(trailId: string, input: DraftInput): Promise<TrailDraft>;
  generateRoute(trailId: string): Promise<TrailDraft>;
  publishTrail(trailId: string): Promise<TrailDraft>;
  unpublishTrail(trailId: string): Promise<TrailDraft>;
  archiveTrail(trailId: string): Promise<void>;
  synthesizeLine(trailId: string, guide: Guide, text: string): Promise<SpeechSample>;
  getPoster(trailId: string): Promise<{ pdfBase64: string }>;

  /** `token` is explicit so that a change of account during the call cannot change the uploader. */
  uploadPhoto(input: PhotoInput, image: UploadPart, token: string): Promise<Photo>;
  deletePhoto(photoId: string): Promise<void>;
  listOwnPhotos(cursor?: string): Promise<PhotoPage>;
  listTrailPhotos(trailId: string, state: ReviewState, cursor?: string): Promise<PhotoPage>;
  reviewPhoto(photoId: string, input: ReviewInput): Promise<Photo>;

  /** Resolves with all of the account's favourites after the changes. */
  syncFavourites(changes: FavouriteChange[]): Promise<{ favourites: Favourite[] }>;
  listOwnVotes(): Promise<{ votes: Vote[] }>;
  castVote(vote: Vote): Promise<Vote>;
  setVoting(trailId: string, action: VotingAction): Promise<VoteResults>;
  getVoteResults(trailId: string): Promise<VoteResults>;

  claimTreat(walkId: string, input: ClaimInput): Promise<{ code: string }>;
  redeemClaim(trailId: string, code: string): Promise<Redemption>;
}
