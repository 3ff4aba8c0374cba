/** In points. The names are those of CSS. */
export const PAPER_SIZES = {
  A4: {width: 595, height: 842},
  Letter: {width: 612, height: 792},
};

export type PaperSize = keyof typeof PAPER_SIZES;

/** Browsers and Android take the size from the page, where the last rule wins. */
export const onPaper = (html: string, paper: PaperSize): string =>
  `${html}<style>@page { size: ${paper} }</style>`;
