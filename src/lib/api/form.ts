/** A multipart file part: React Native takes a file reference, a browser takes a Blob. */
export type UploadFile = Blob | { uri: string; name: string; type: string };

export function createForm(fields: Record<string, string | UploadFile>): FormData {
  const form = new FormData();
  // The DOM's type of `append` does not know React Native's file references.
  Object.entries(fields).forEach(([name, value]) => form.append(name, value as string | Blob));
  return form;
}
