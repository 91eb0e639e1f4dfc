export async function appendJpeg(form: FormData, fieldName: string, uri: string): Promise<void> {
  const response = await fetch(uri);
  form.append(fieldName, await response.blob(), 'cover.jpg');
}
