from io import BytesIO

from reportlab.lib.styles import getSampleStyleSheet
from reportlab.platypus import Paragraph, SimpleDocTemplate

STYLES = getSampleStyleSheet()


def build_paragraph(text, style_name="Normal", bullet=None, **style_fields):
    return Paragraph(text, STYLES[style_name].clone("custom", **style_fields), bulletText=bullet)


def build_pdf(*flowables, **options):
    file = BytesIO()
    SimpleDocTemplate(file, **options).build(list(flowables))
    return file.getvalue()


def save_docx(document):
    file = BytesIO()
    document.save(file)
    return file.getvalue()
