import typer

app = typer.Typer(help="Import the dictionary.", no_args_is_help=True)
