export type ProfileRoutes = {
  Settings: undefined;
};

export function renderProfileScreens() {
  return null;
}
