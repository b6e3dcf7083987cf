import { extractText, getDocumentProxy } from 'unpdf';

/** Prints a document with Chromium, and reads back the PDF's size in points and each page's text. */
export async function printPdf(context, html) {
  const page = await context.newPage();
  await page.setContent(html);
  const pdf = await getDocumentProxy(new Uint8Array(await page.pdf({ preferCSSPageSize: true })));
  await page.close();
  const { text } = await extractText(pdf);
  const [, , width, height] = (await pdf.getPage(1)).view.map(Math.round);
  return { height, pages: text.map((words) => words.replace(/\s+/g, ' ')), width };
}
