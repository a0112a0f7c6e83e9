export const more = {
  title: "More",
  subtitle: "Maps, tools and settings",
};
