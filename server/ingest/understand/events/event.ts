/** One thing that happened, read from a post. */
export interface NewsEvent {
  kind: string;
}
