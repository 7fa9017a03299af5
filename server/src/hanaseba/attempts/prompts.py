from hanaseba.schemas import ApiModel


class Prompt(ApiModel):
    pass
