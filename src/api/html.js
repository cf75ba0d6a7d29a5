/** Returns the text of each script whose opening tag contains marker, in linear time. */
export const findScriptTexts = (html, marker) =>
  html.split("</script>").flatMap((segment) => {
    const tagStart = segment.indexOf("<script");
    const tagEnd = segment.indexOf(">", tagStart);
    const isMatch =
      tagStart !== -1 && segment.slice(tagStart, tagEnd).includes(marker);
    return isMatch ? [segment.slice(tagEnd + 1)] : [];
  });
