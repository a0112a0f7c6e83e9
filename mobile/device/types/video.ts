/** Fills its parent, and plays the video in a loop. */
export interface VideoPlayerProps {
  /** From `files.uri`. */
  uri: string;
  /** For screen readers. */
  label: string;
}
