/** Returns a step that types `scores` into the steppers of the open match sheet. */
export const enterScores =
  (...scores) =>
  async ({ page }) => {
    for (const [index, score] of scores.entries()) {
      const input = page.getByRole('dialog').getByRole('textbox').nth(index);
      await input.fill(String(score));
      await input.blur();
    }
  };
