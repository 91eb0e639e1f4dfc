export async function appendJpeg(form: FormData, fieldName: string, uri: string): Promise<void> {
  // React Native streams a file part from its URI. The DOM typings of FormData lack this shape.
  const filePart = { uri, name: 'cover.jpg', type: 'image/jpeg' };
  form.append(fieldName, filePart as unknown as Blob);
}
