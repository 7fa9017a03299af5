from hanaseba.grammar.checker import check_text


def get_outcome(text, register):
    """Return the correction of text and its issue codes."""
    check = check_text(text, register)
    return check.correction, [issue.issue_code for issue in check.issues]
