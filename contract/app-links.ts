/** The web app's pages that the installed app opens in its place. Sign-in's return is not one. */
export const LINKED_PATHS = ['news', 'clusters', 'person', 'club', 'poster', 'poll', 'match'].map(
  (page) => `/app/${page}/`,
);
